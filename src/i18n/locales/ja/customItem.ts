import type { Translation } from '../../translation';
import type { customItem as english } from '../en/customItem';

export const customItem: Translation<typeof english> = {
  newTitle: '新しいカスタム項目',
  editTitle: 'カスタム項目を編集',
  yes: 'はい',
  no: 'いいえ',
  reorder: '並べ替え',
  moveUp: '{{label}}を上へ',
  moveDown: '{{label}}を下へ',
  summary_other: '{{type}}・{{count}}人に入力済み',
  sections: { active: '使用中', inactive: '使っていない項目' },
  hint: '使用中の項目は、この順番でお客様のプロフィールに表示されます。',
  inactiveHint: '入力済みの内容は残っています。もう一度使うと表示されます。',
  types: {
    text: 'テキスト',
    number: '数値',
    date: '日付',
    yesno: 'はい／いいえ',
    choice: '選択式',
  },
  typeExamples: {
    text: 'ご職業、ご紹介者など',
    number: '身長、靴のサイズなど',
    date: '初回来店日、パッチテスト日など',
    yesno: '同意書の記入など',
    choice: '髪質、レベルなど',
  },
  typeRestricted_other: '{{count}}人のお客様に入力済みのため、内容を引き継げる種類だけを選べます。',
  fields: {
    label: '項目名',
    type: '種類',
    choices: '選択肢',
    choice: '選択肢{{number}}',
    active: 'この項目を使う',
    activeHint: 'オフにしても入力済みの内容は残ります。',
  },
  addChoice: '選択肢を追加',
  moveChoiceUp: '選択肢{{number}}を上へ',
  removeChoice: '選択肢{{number}}を削除',
  choicesHint:
    '選択肢の名前を変えると、入力済みのお客様にも反映されます。選択肢を削除しても、入力済みの内容は残ります。',
  errors: {
    number: '数値を入力してください（例：165、23.5）',
    yesno: '「はい」か「いいえ」を選んでください',
    duplicateLabel: '同じ名前の項目がすでにあります',
    duplicateChoice: '同じ選択肢がすでにあります',
    noChoices: '選択肢を1つ以上入力してください',
  },
  empty: {
    title: 'カスタム項目はまだありません',
    message: '髪質やご来店のきっかけなど、お客様ごとに記録したい項目を追加できます。',
  },
  deleteDialog: {
    title: '「{{label}}」を削除しますか？',
    message: 'この項目を入力済みのお客様はいません。',
  },
};
