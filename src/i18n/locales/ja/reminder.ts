import type { Translation } from '../../translation';
import type { reminder as english } from '../en/reminder';

export const reminder: Translation<typeof english> = {
  title: 'リマインダー',
  channelName: '予約のリマインダー',
  offsets: {
    none: 'なし',
    minutes0: '開始時刻',
    minutes60: '1時間前',
    minutes1440: '1日前',
    minutes2880: '2日前',
  },
  timePassed: '通知する時刻はすでに過ぎています',
  permissionDenied: '端末の設定で通知がオフになっています',
  permissionRequired: 'リマインダーには通知の許可が必要です',
  exactAlarms: '「アラームとリマインダー」が未許可の場合、通知が遅れることがあります',
  allow: '許可する',
  schedulingFailed: 'リマインダーを更新できませんでした。次にアプリを開いたときにやり直します。',
  notification: {
    anonymousTitle: 'ご予約のお知らせ',
    customerTitle: '{{name}} 様のご予約',
    body: {
      minutes0: '開始時刻です・{{time}}',
      minutes60: '1時間後・{{time}}',
      minutes1440: '明日・{{date}} {{time}}',
      minutes2880: 'あさって・{{date}} {{time}}',
    },
  },
};
