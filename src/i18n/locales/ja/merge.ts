import type { Translation } from '../../translation';
import type { merge as english } from '../en/merge';

export const merge: Translation<typeof english> = {
  title: '顧客の統合',
  action: '統合する',
  merged: '「{{name}}」に統合しました',
  choose: {
    title: '二重に登録された顧客をまとめます',
    message: 'もう一方の顧客を選んでください。統合する前に内容を見比べられます。',
    action: '統合する顧客を選ぶ',
    change: '別の顧客を選ぶ',
  },
  counts: {
    sales_other: '売上 {{count}}件',
    charts_other: 'カルテ {{count}}件',
    reservations_other: '予約 {{count}}件',
  },
  conflicts: '残す内容を選んでください',
  noConflicts: '内容に食い違いはありません。このまま統合できます。',
  photoOf: '写真{{number}}、{{name}}',
  explanation:
    'カルテ・予約・売上・タグはすべて引き継がれます。メモと注意事項はつなげて残し、選ばなかった内容はメモに追記されます。',
  photoExplanation: '選ばなかった写真はカルテに残ります。',
  memoHeading: '{{date}}に統合。統合前の内容：',
  memoLine: '{{label}}：{{value}}',
  photoChartBody: '統合前の顧客のプロフィール写真',
  dialog: {
    title: 'この2件を統合しますか？',
    message: '「{{name}}」として1件にまとめます。この操作は元に戻せません。',
  },
  duplicates: {
    title: '重複の候補',
    intro: '同姓同名の別のお客様の場合もあります。開いて見比べてから統合してください。',
    empty: {
      title: '重複は見つかりませんでした',
      message: '候補にないお客様も、顧客の「プロフィール」から統合できます。',
    },
    matches: {
      name: '同じ名前',
      reading: '同じ読み',
      phone: '同じ電話番号',
      email: '同じメール',
      birthday: '同じ誕生日',
    },
  },
};
