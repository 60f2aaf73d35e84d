import type { Translation } from '../../translation';
import type { validation as english } from '../en/validation';

export const validation: Translation<typeof english> = {
  required: '入力してください',
  tooLong: '{{maxLength}}文字以内で入力してください',
  amount: '¥0〜{{maxAmount}}の金額を入力してください',
  integer: '{{min}}〜{{max}}の整数を入力してください',
  date: '正しい日付を入力してください',
  phone: '電話番号を入力してください（例：090-1234-5678）',
  email: '正しいメールアドレスを入力してください（例：hana@example.com）',
  checkFields: '赤く表示された項目を確認してください',
};
