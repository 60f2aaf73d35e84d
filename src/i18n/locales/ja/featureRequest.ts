import type { Translation } from '../../translation';
import type { featureRequest as english } from '../en/featureRequest';

export const featureRequest: Translation<typeof english> = {};
