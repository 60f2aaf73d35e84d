import type { Translation } from '../../translation';
import type { backup as english } from '../en/backup';

export const backup: Translation<typeof english> = {
  title: 'バックアップ/復元',
  rowTitle: 'バックアップ',
  backUpNow: '今すぐバックアップ',
  reminderAction: '今すぐ実行',
  restore: '復元',
  never: '未実施',
  yesterday: '昨日',
  daysAgo: '{{dayCount}}日前',
  dateTime: '{{date}} {{time}}',
  lastBackup: '最終バックアップ {{age}}',
  needsPlus: 'バックアップと復元はNajimi Plusの機能です。',
  unavailable: 'バックアップは利用できません',
  intro: {
    title: '大切な記録を守る',
    message: 'スマホをなくしても、お客様の情報やカルテ、写真、売上を元に戻せます。',
  },
  suggestion: {
    title: 'この端末に引き継ぐ',
    message: '最新のバックアップ\n{{instant}}',
    action: 'このバックアップを復元',
  },
  running: { backup: 'バックアップ中…', restore: '復元中…' },
  stages: {
    preparing: '準備しています',
    records: '顧客・カルテなど',
    checking: 'データを確認しています',
    photos: '写真 {{completedCount}} / {{totalCount}}枚',
    finishing: 'まもなく完了します',
  },
  succeeded: { backup: 'バックアップが完了しました', restore: '復元が完了しました' },
  succeededWithoutPhotos: {
    backup_other: '写真{{count}}枚を除いてバックアップしました',
    restore_other: '写真{{count}}枚を除いて復元しました',
  },
  missingPhotos_other:
    '写真{{count}}枚は、端末にファイルがなかったためバックアップに含まれていません。ほかのデータはすべて含まれています。',
  failed: { backup: 'バックアップできませんでした', restore: '復元できませんでした' },
  afterFailure: {
    backup: '次回は続きから再開します。',
    restore: 'この端末のデータは変更されていません。',
  },
  duringRestore: {
    title: 'このままお待ちください',
    message: 'すべて受け取り終わるまで、この端末のデータは変更されません。',
    leaveWarning: '復元が終わるまで待つか、キャンセルしてください',
  },
  list: {
    title: 'バックアップ一覧',
    delete: 'バックアップを削除',
    needsUpdate: 'アプリの更新が必要',
    loadFailed: '一覧を読み込めませんでした',
    empty: {
      title: 'まだありません',
      message: '作成するとここに表示されます。',
    },
    retention: '最新の10件を保管します。それより前の分は、毎月最後の1件を12か月分残します。',
  },
  deleteDialog: {
    title: 'このバックアップを削除しますか？',
    message: '{{instant}}のバックアップを完全に削除します。この端末のデータは残ります。',
  },
  replaceDialog: {
    title: 'この端末のデータをすべて置き換えますか？',
    restore_zero: 'この端末のデータはすべて、{{instant}}のバックアップに置き換わります。',
    restore_other:
      'この端末には{{count}}人のお客様が登録されています。データはすべて、{{instant}}のバックアップに置き換わります。',
    undo_zero: 'この端末のデータはすべて、{{instant}}の状態に戻ります。',
    undo_other:
      'この端末には{{count}}人のお客様が登録されています。データはすべて、{{instant}}の状態に戻ります。',
    retention: '{{dayCount}}日間は元に戻せます。',
  },
  retained: {
    title: '置き換える前のデータ（端末に保管中）',
    details_other: '顧客{{count}}人\n{{date}}まで保管',
    delete: '置き換える前のデータを削除',
    undone: '以前のデータに戻しました',
    deleteDialog: {
      title: '置き換える前のデータを削除しますか？',
      message: '{{instant}}の状態には戻せなくなります。',
    },
  },
};
