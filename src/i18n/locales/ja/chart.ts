import type { Translation } from '../../translation';
import type { chart as english } from '../en/chart';

export const chart: Translation<typeof english> = {};
