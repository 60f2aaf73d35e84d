import type { Translation } from '../../translation';
import type { plus as english } from '../en/plus';

export const plus: Translation<typeof english> = {
  name: 'Najimi Plus',
  pill: 'Plus',
  summary: '通知・ロック・バックアップ・広告なし',
  defaultLead: 'お店の毎日を、もっと安心に',
  alwaysFree: '顧客・予約・売上と書き出しはずっと無料',
  learnMore: 'Najimi Plus を見る',
  subscribe: 'Plus に登録する',
  restore: '購入を復元',
  continue: '続ける',
  ad: { label: '広告', remove: '広告を非表示にする' },
  features: {
    multiTagFilter: {
      title: '複数タグで絞り込み',
      description: 'お客様がすぐ見つかる',
      lead: '複数のタグで一度に絞り込めます',
    },
    reminders: {
      title: 'リマインダー',
      description: '予約の最大2日前にお知らせ',
      lead: '予約の前に通知でお知らせします',
    },
    backup: {
      title: 'バックアップと復元',
      description: '機種変更や紛失のときも安心',
      lead: '顧客や売上をバックアップできます',
    },
    passcode: {
      title: 'パスコードロック',
      description: 'お客様の情報をしっかり守る',
      lead: 'パスコードでアプリをロックできます',
    },
    noAds: {
      title: '広告なし',
      description: '画面を広く、すっきり使える',
      lead: '広告なしで使えます',
    },
  },
  subscribed: { title: 'Najimi Plus へようこそ', lead: 'すべての機能が使えるようになりました' },
  notices: {
    pending: 'ストアの応答を待っています…',
    cancelled: '購入をキャンセルしました。料金はかかりません。',
    nothingToRestore: 'このストアアカウントに、有効な登録は見つかりませんでした。',
    failed: 'ストアでの手続きを完了できませんでした。もう一度お試しください。',
    unavailable: 'このバージョンの Najimi では購入できません。',
  },
  subscription: {
    title: 'ご利用プラン',
    freePlan: '無料プラン',
    states: { free: '利用中', active: '利用中', lapsed: '期限切れ' },
    freeSummary: '登録件数に上限なし',
    activeUntil: '{{date}}まで有効',
    endedOn: '{{date}}に終了しました',
    included: 'ご利用中の機能',
    notIncluded: 'Najimi Plus でできること',
    activeNote: '変更や解約は、ストアアカウントのサブスクリプション設定から行えます。',
    lapsedNote:
      '記録はすべて残っています。設定済みのパスコードとリマインダーはそのまま使え、書き出しはいつでも無料です。',
  },
};
