import type { Translation } from '../../translation';
import type { timetable as english } from '../en/timetable';

export const timetable: Translation<typeof english> = {};
