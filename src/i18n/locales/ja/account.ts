import type { Translation } from '../../translation';
import type { account as english } from '../en/account';

export const account: Translation<typeof english> = {
  title: 'アカウント',
  signIn: 'ログイン',
  signOut: 'ログアウト',
  delete: 'アカウントを削除',
  signedIn: 'ログインしました',
  signedOut: 'ログアウトしました',
  deleted: 'アカウントを削除しました',
  prompt: {
    title: 'ログインすると表示されます',
    message: '機種変更のときは、以前と同じメールアドレスをお使いください。',
  },
  email: {
    title: 'メールでログイン',
    message: '6桁の確認コードをお送りします。\nパスワードは必要ありません。',
    label: 'メールアドレス',
    hint: 'バックアップはこのアドレスにひもづきます。スマホをなくしても受信できるアドレスをお使いください。初めての方は自動でアカウントが作成されます。',
    send: '確認コードを送る',
  },
  code: {
    title: '確認コードを入力',
    message: '{{email}}\nにお送りしました（有効期限10分）',
    label: '6桁の確認コード',
    resend: 'コードを再送する',
    resendIn: 'あと{{seconds}}秒で再送できます',
    resent: '新しいコードをお送りしました',
    changeEmail: 'メールアドレスを変更する',
    problems: {
      incomplete: '6桁すべて入力してください',
      wrongCode: '最新のメールのコードと一致しません',
      expiredCode: '期限切れです。コードを再送してください',
    },
  },
  signOutDialog: {
    title: 'ログアウトしますか？',
    message:
      'バックアップとこの端末のデータは残ります。バックアップや復元には再度ログインが必要です。',
  },
  deleteDialog: {
    title: 'アカウントを削除しますか？',
    message:
      '{{email}} のアカウントとすべてのバックアップを完全に削除します。この端末のデータは残ります。\n\nNajimi Plusは解約されません。',
  },
};
