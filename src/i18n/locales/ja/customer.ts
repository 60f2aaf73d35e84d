import type { Translation } from '../../translation';
import type { customer as english } from '../en/customer';

export const customer: Translation<typeof english> = {};
