import type { Translation } from '../../translation';
import type { timetable as english } from '../en/timetable';

export const timetable: Translation<typeof english> = {
  blockTime: '予定を追加',
  addAt: '{{time}}に予約を追加',
  currentTime: '現在 {{time}}',
  emptyHint: '時間をタップして予約を追加',
  rescheduled: '{{time}}に変更しました',
  restored: '{{time}}に戻しました',
};
