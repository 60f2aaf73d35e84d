import type { Translation } from '../../translation';
import type { receipt as english } from '../en/receipt';

export const receipt: Translation<typeof english> = {
  title: '領収書',
  recipient: '宛名',
  purpose: '但し書き',
  defaultPurpose: 'サービス・商品代',
  share: 'PDFを共有',
  fileName: '領収書-{{date}}-{{number}}.pdf',
  missingShop: '店名を登録すると、領収書に印字されます。',
  document: {
    number: 'No. {{number}}',
    recipientPrefix: '',
    recipientSuffix: '様',
    purpose: '但し {{purpose}} として',
    acknowledgement: '上記正に領収いたしました。',
    taxIncluded: '税込',
    amount: '金額',
    payMethod: 'お支払い方法：{{payMethod}}',
    phone: 'TEL {{phone}}',
  },
  shop: {
    title: 'お店の情報',
    name: '店名',
    address: '住所',
    phone: '電話番号',
    hint: '領収書に印字されます。Najimiの領収書は適格請求書（インボイス）ではありません。',
  },
};
