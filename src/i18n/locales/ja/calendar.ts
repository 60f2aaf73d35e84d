import type { Translation } from '../../translation';
import type { calendar as english } from '../en/calendar';

export const calendar: Translation<typeof english> = {
  jumpToMonth: '表示する月を選ぶ',
  newReservation: '新しい予約',
  reservationCount_other: '予約{{count}}件',
  noReservations: '予約なし',
  countsError: '予約の件数を読み込めませんでした。',
  expectedTotal: '見込み {{amount}}',
  detailSeparator: '・',
  blockedTime: '予定',
  allDay: '終日',
  firstVisit: '初来店',
  checkOut: '会計',
  rokuyo: {
    sensho: '先勝',
    tomobiki: '友引',
    senbu: '先負',
    butsumetsu: '仏滅',
    taian: '大安',
    shakko: '赤口',
  },
  empty: { title: 'この日の予約はありません', action: '予約を追加' },
  open: {
    title: '未会計の予約',
    notice_other: '未会計の予約が{{count}}件あります',
    review: '確認する',
    hint: '日付を過ぎても「予約」のままになっています。来店されたお客様は会計して、売上の記録もれを防ぎましょう。',
    marked: {
      noshow: '{{name}}の予約を無断キャンセルにしました',
      cancelled: '{{name}}の予約をキャンセルにしました',
    },
    emptyTitle: '未会計の予約はありません',
    emptyMessage: '過去の予約は、すべて会計かキャンセルが済んでいます。',
    backToCalendar: 'カレンダーに戻る',
  },
};
