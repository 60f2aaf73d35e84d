import type { Translation } from '../../translation';
import type { followUp as english } from '../en/followUp';

export const followUp: Translation<typeof english> = {
  title: 'フォローアップ',
  hint: 'ご無沙汰・今月の誕生日',
  summary: 'ご無沙汰 {{overdueCount}}・誕生日 {{birthdayCount}}',
  tabs: { overdue: 'ご無沙汰', birthdays: '今月の誕生日' },
  overdue: {
    description: 'いつもの来店周期を過ぎていて、次の予約がないお客様です。',
    pattern: '最終来店 {{date}}\n来店周期 {{interval}}',
    badge: '{{duration}}超過',
    emptyTitle: 'ご無沙汰のお客様はいません',
    emptyMessage:
      '2回以上来店したお客様が、予約のないままいつもの周期を過ぎると、ここに表示されます。',
  },
  birthdays: {
    description: '{{month}}に誕生日を迎えるお客様です。',
    turns: '{{date}}で{{age}}歳',
    turned: '{{date}}で{{age}}歳',
    emptyTitle: '今月が誕生日のお客様はいません',
    emptyMessage: 'プロフィールに誕生日を登録しましょう。生まれ年は省略できます。',
  },
};
