import type { Translation } from '../../translation';
import type { repeat as english } from '../en/repeat';

export const repeat: Translation<typeof english> = {
  title: '繰り返し',
  frequencies: { never: 'なし', week: '週ごと', month: '毎月' },
  hint: '「週ごと」か「毎月」を選ぶと、決まった時間を2年先までまとめて入れられます。',
  savedDates: '{{count}}回分を保存しました',
  every: '間隔',
  weeks_other: '{{count}}週',
  everyWeek: '毎週',
  everyWeeks: '{{weekCount}}週ごと',
  everyMonth: '毎月',
  ends: '繰り返しの終了',
  endTypes: { count: '回数で指定', date: '日付で指定' },
  count: '回数',
  endDate: '終了日',
  preview: {
    summary_other: '{{date}}まで、{{count}}回',
    overlappingDate: '{{date}}、重なりあり',
    scopeHint: '保存時に「この回以降すべて」を選んだ場合',
    showAll: 'すべて表示',
  },
  errors: {
    count: '回数は{{min}}〜{{max}}回（2年先まで）で指定してください',
    endTooLate: '終了日は2年以内の日付にしてください',
    endTooEarly: '1回以上繰り返すよう、終了日をもっと後にしてください',
  },
  scope: {
    saveTitle: '以降の回も変更しますか？',
    single: 'この回のみ',
    following: 'この回以降すべて',
    reservation_other:
      'この後に{{count}}件の予約があります。来店済み・キャンセル・無断キャンセルの回はそのまま残ります。',
    blockedTime_other: 'この後に{{count}}回繰り返します。',
  },
  changeDialog: {
    title: '繰り返しを変更しますか？',
    message_other: '今の繰り返しで入っている、この後の{{count}}回分が削除されます。',
    confirm: '変更する',
  },
};
