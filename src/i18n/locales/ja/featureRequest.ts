import type { Translation } from '../../translation';
import type { featureRequest as english } from '../en/featureRequest';

export const featureRequest: Translation<typeof english> = {
  title: 'ご要望をお寄せください',
  message: 'ほしい機能や項目を教えてください。',
  placeholder: '例：ネイルサロン向けのカルテがほしい',
  fields: { message: 'ご要望の内容', contact: 'メールアドレスまたは電話番号（任意）' },
  hint: '送信されるのはこの2項目だけです。下書きは送信するまで残ります。',
  send: '送信',
  sent: '送信しました。ありがとうございます。',
  unavailable: 'ご要望は送信できません',
};
