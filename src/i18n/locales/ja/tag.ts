import type { Translation } from '../../translation';
import type { tag as english } from '../en/tag';

export const tag: Translation<typeof english> = {
  newTitle: '新しいタグ',
  editTitle: 'タグを編集',
  create: 'タグを追加',
  preview: 'タグ',
  namePlaceholder: 'VIP、学生、ご紹介など',
  duplicateName: '同じ名前のタグがすでにあります',
  customerCount_other: '{{count}}人',
  hint: 'タグは顧客の編集画面で付けられます。顧客一覧をタグで絞り込めます。',
  fields: { name: 'タグ名', color: '色' },
  colors: {
    amber: '黄',
    blue: '青',
    green: '緑',
    red: '赤',
    purple: '紫',
    teal: '青緑',
    pink: 'ピンク',
    grey: 'グレー',
  },
  empty: {
    title: 'タグはまだありません',
    message: '「VIP」「学生」などでお客様を分けておくと、ワンタップで絞り込めます。',
  },
  deleteDialog: {
    title: '「{{name}}」を削除しますか？',
    unused: 'このタグが付いているお客様はいません。',
    message_other: '{{count}}人のお客様からこのタグが外れます。お客様の情報は削除されません。',
  },
};
