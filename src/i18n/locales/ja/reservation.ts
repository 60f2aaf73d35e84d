import type { Translation } from '../../translation';
import type { reservation as english } from '../en/reservation';

export const reservation: Translation<typeof english> = {};
