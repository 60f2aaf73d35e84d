import type { Translation } from '../../translation';
import type { product as english } from '../en/product';

export const product: Translation<typeof english> = {
  listTitle: 'メニュー・商品',
  add: 'メニュー・商品を追加',
  newTitle: 'メニュー・商品の追加',
  editTitle: 'メニュー・商品の編集',
  uncategorized: 'カテゴリなし',
  kinds: { service: 'メニュー', product: '商品' },
  fields: {
    kind: '種類',
    name: '名前',
    price: '価格（税込）',
    duration: '所要時間（分・任意）',
    category: 'カテゴリ（任意）',
  },
  empty: {
    title: 'まだ登録がありません',
    message: 'メニューや商品を登録すると、予約の時間や売上の金額が自動で入ります。',
  },
  picker: {
    search: 'メニュー・商品を検索',
    create: '新しいメニュー・商品',
    noResults: '該当するものがありません。',
    showMore: 'さらに表示',
  },
  deleteDialog: {
    title: '「{{name}}」を削除しますか？',
    message: '選択肢に表示されなくなります。登録済みの予約と売上にはそのまま残ります。',
  },
};
