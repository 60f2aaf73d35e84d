export const SHOP_PROFILES = {
  en: {
    name: 'Hair Atelier Komorebi',
    address: '1-2-3 Sakuradai, Nerima, Tokyo',
    phone: '03-0000-1234',
  },
  ja: { name: 'ヘアアトリエ こもれび', address: '東京都練馬区桜台1-2-3', phone: '03-0000-1234' },
};
