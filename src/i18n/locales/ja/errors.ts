import type { Translation } from '../../translation';
import type { errors as english } from '../en/errors';

export const errors: Translation<typeof english> = {
  unknown: 'うまくいきませんでした。もう一度お試しください。',
  storageFull: '端末の空き容量が足りません。容量を空けてからもう一度お試しください。',
  notFound: 'このデータはすでに削除されています。',
  offline: 'オフラインです。あとでもう一度お試しください',
  timeout: '通信に時間がかかっています。もう一度お試しください。',
  unreachable: 'Najimiのサービスに接続できません。しばらくしてからお試しください。',
  server: 'Najimiのサービスで問題が起きています。しばらくしてからお試しください。',
  unauthorized: 'ログインの有効期限が切れました。もう一度ログインしてください。',
  rateLimited: '回数が上限に達しました。時間をおいてからお試しください。',
  quotaExceeded:
    'バックアップの保存容量がいっぱいです。古いバックアップを削除すると、7日以内に空きができます。',
  serverNotConfigured: 'このバージョンのNajimiはオンラインサービスに対応していません。',
  snapshotNewer:
    'このバックアップは新しいバージョンのNajimiで作成されています。アプリを更新してからお試しください。',
  snapshotDamaged:
    'このバックアップは破損しているため使えません。別のバックアップを選んでください。',
  loadTitle: '読み込めませんでした',
  startup: {
    title: 'データを開けませんでした',
    message:
      'データは変更されていません。端末の空き容量と、Najimiが最新版であることを確認して、もう一度お試しください。',
  },
  render: {
    title: '画面を表示できませんでした',
    message: '保存済みのデータに影響はありません。',
  },
  missingPage: {
    title: '見つかりません',
    message: 'このページやデータはすでに存在しません。',
  },
};
