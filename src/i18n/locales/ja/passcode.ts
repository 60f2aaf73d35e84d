import type { Translation } from '../../translation';
import type { passcode as english } from '../en/passcode';

export const passcode: Translation<typeof english> = {
  title: 'パスコード',
  on: 'オン',
  off: 'オフ',
  offTitle: 'お客様の情報を守りましょう',
  onTitle: 'パスコードはオンです',
  explanation: 'アプリの起動時と、1分以上離れて戻ったときに、4桁のパスコードを確認します。',
  privacyNote:
    'パスコードがオンの間は、リマインダーにお客様の名前を表示せず、アプリの切り替え画面でも内容を隠します。',
  forgetWarning:
    'パスコードを忘れるとアプリの再インストールが必要になり、バックアップしていないデータは失われます。',
  actions: {
    set: 'パスコードを設定',
    change: 'パスコードを変更',
    remove: 'パスコードをオフにする',
  },
  results: {
    set: 'パスコードを設定しました',
    change: 'パスコードを変更しました',
    remove: 'パスコードをオフにしました',
  },
  prompts: {
    unlock: 'パスコードを入力',
    current: '現在のパスコードを入力',
    new: '新しいパスコードを入力',
    confirm: '確認のためもう一度入力',
  },
  mismatch: '一致しません。最初からやり直してください',
  wrong_other: 'パスコードが違います（あと{{count}}回）',
  lockout: '{{seconds}}秒後にもう一度お試しください',
  deleteDigit: '1文字消す',
  forgot: 'パスコードを忘れた場合',
  forgotHelp:
    'パスコードは再発行できません。Najimi を削除して再インストールし、ログインして最新のバックアップから復元してください。バックアップしていないデータは失われます。',
  biometrics: {
    faceId: 'Face ID でロック解除',
    touchId: 'Touch ID でロック解除',
    generic: '指紋・顔認証でロック解除',
    prompt: 'Najimi のロックを解除',
    notConfirmed: '本人確認ができなかったため、設定は変更していません。',
  },
};
