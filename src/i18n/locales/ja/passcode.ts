import type { Translation } from '../../translation';
import type { passcode as english } from '../en/passcode';

export const passcode: Translation<typeof english> = {};
