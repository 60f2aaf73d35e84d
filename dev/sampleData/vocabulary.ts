/** Each entry lists the kanji, the reading and the romanization. All people are fictional. */
const parseNames = (text: string) =>
  text
    .trim()
    .split(/\s+/)
    .map((entry) => {
      const [ja = '', reading = '', en = ''] = entry.split('/');
      return { ja, reading, en };
    });

export const FAMILY_NAMES = parseNames(`
  佐藤/さとう/Sato 鈴木/すずき/Suzuki 髙橋/たかはし/Takahashi 田中/たなか/Tanaka 伊藤/いとう/Ito
  渡辺/わたなべ/Watanabe 山本/やまもと/Yamamoto 中村/なかむら/Nakamura 小林/こばやし/Kobayashi
  加藤/かとう/Kato 吉田/よしだ/Yoshida 山田/やまだ/Yamada 佐々木/ささき/Sasaki 松本/まつもと/Matsumoto
  井上/いのうえ/Inoue 木村/きむら/Kimura 林/はやし/Hayashi 清水/しみず/Shimizu 山﨑/やまざき/Yamazaki
  森/もり/Mori 池田/いけだ/Ikeda 橋本/はしもと/Hashimoto 阿部/あべ/Abe 石川/いしかわ/Ishikawa
  前田/まえだ/Maeda 藤田/ふじた/Fujita 小川/おがわ/Ogawa 岡田/おかだ/Okada 後藤/ごとう/Goto
  長谷川/はせがわ/Hasegawa 村上/むらかみ/Murakami 近藤/こんどう/Kondo 遠藤/えんどう/Endo
  青木/あおき/Aoki 西村/にしむら/Nishimura 福田/ふくだ/Fukuda 上野/うえの/Ueno 野口/のぐち/Noguchi
`);

export const GIVEN_NAMES = {
  female: parseNames(`
    花/はな/Hana 美咲/みさき/Misaki 結衣/ゆい/Yui 凛/りん/Rin 葵/あおい/Aoi 芽衣/めい/Mei
    陽子/ようこ/Yoko 恵/めぐみ/Megumi 彩/あや/Aya 真由美/まゆみ/Mayumi 千尋/ちひろ/Chihiro
    直美/なおみ/Naomi 咲良/さくら/Sakura 菜々子/ななこ/Nanako 智子/ともこ/Tomoko 香織/かおり/Kaori
    理沙/りさ/Risa 遥/はるか/Haruka 由紀/ゆき/Yuki 絵里/えり/Eri
  `),
  male: parseNames(`
    健/けん/Ken 蒼空/そら/Sora 大輔/だいすけ/Daisuke 翔太/しょうた/Shota 誠/まこと/Makoto
    蓮/れん/Ren 拓也/たくや/Takuya 浩/ひろし/Hiroshi
  `),
};

const HAIR = { en: 'Hair', ja: 'ヘア' };
const CARE = { en: 'Care', ja: 'ケア' };
const RETAIL = { en: 'Retail', ja: '店販' };

export const PRODUCTS = [
  { name: { en: 'Cut', ja: 'カット' }, price: 5500, durationMin: 45, category: HAIR },
  { name: { en: 'Color', ja: 'カラー' }, price: 6600, durationMin: 45, category: HAIR },
  { name: { en: 'Perm', ja: 'パーマ' }, price: 11000, durationMin: 90, category: HAIR },
  { name: { en: 'Treatment', ja: 'トリートメント' }, price: 3300, durationMin: 30, category: CARE },
  { name: { en: 'Head spa', ja: 'ヘッドスパ' }, price: 5000, durationMin: 60, category: CARE },
  { name: { en: 'Fringe trim', ja: '前髪カット' }, price: 1100, durationMin: 15, category: HAIR },
  { name: { en: 'Shampoo', ja: 'シャンプー' }, price: 2800, durationMin: null, category: RETAIL },
  { name: { en: 'Hair oil', ja: 'ヘアオイル' }, price: 3200, durationMin: null, category: RETAIL },
];

/** Indexes into PRODUCTS that customers book together. */
export const MENUS = [[0], [0], [0, 1], [0, 1], [1], [1, 3], [2], [4], [0, 3], [5]];

export const TAG_NAMES = {
  en: ['VIP', 'Student', 'Referral', 'Allergy'],
  ja: ['VIP', '学生', 'ご紹介', 'アレルギー'],
};

export const TEXTS = {
  en: {
    hairType: 'Hair type',
    hairTypes: ['Straight', 'Wavy', 'Curly'],
    occupation: 'Occupation',
    occupations: ['Nurse', 'Teacher', 'Office worker', 'Designer', 'Student'],
    towns: ['Sakuradai, Nerima', 'Egota, Nakano', 'Mejiro, Toshima', 'Koenji, Suginami'],
    memos: ['Prefers a quiet visit.', 'Likes green tea.', 'Comes by bicycle.', 'Has two cats.'],
    alertNotes: ['Diamine allergy. Use HC dye only.', 'Sensitive scalp. Use lukewarm water.'],
    reservationMemos: ['Prefers unscented oil', 'Bringing a reference photo', 'Must leave on time'],
    formulas: ['Ash beige 8, 20 min', 'Natural brown 6, 25 min', 'Olive 7 + 3% oxy, 15 min'],
    conditions: ['Dry at the ends', 'Healthy', 'Some breakage at the crown', 'Colour has faded'],
    suggestions: ['Root touch-up in 5 weeks', 'Add a treatment', 'Try a softer perm'],
    notes: [
      'Took 3 cm off the ends.',
      'Growing out the fringe.',
      'Root touch-up and treatment.',
      'Attending a wedding next month.',
      'Added layers around the face.',
      'Showed how to blow-dry for volume.',
      'Wants a darker shade for job interviews.',
      'Thinned the sides and kept the length.',
    ],
  },
  ja: {
    hairType: '髪質',
    hairTypes: ['直毛', 'くせ毛', '強いくせ毛'],
    occupation: 'ご職業',
    occupations: ['看護師', '教員', '会社員', 'デザイナー', '学生'],
    towns: ['練馬区桜台', '中野区江古田', '豊島区目白', '杉並区高円寺'],
    memos: ['静かに過ごしたい方。', '緑茶がお好き。', '自転車でご来店。', '猫を2匹飼っている。'],
    alertNotes: ['ジアミンアレルギー。HC染料のみ使用。', '頭皮が敏感。ぬるめのお湯で。'],
    reservationMemos: ['無香料のオイルを希望', '参考写真を持参', '終了時間厳守'],
    formulas: ['アッシュベージュ8、20分', 'ナチュラルブラウン6、25分', 'オリーブ7＋オキシ3%、15分'],
    conditions: ['毛先が乾燥気味', '良好', 'トップに切れ毛あり', '色落ちが目立つ'],
    suggestions: ['5週間後にリタッチ', 'トリートメントを追加', 'ゆるめのパーマを提案'],
    notes: [
      '毛先を3cmカット。',
      '前髪は伸ばし中。',
      'リタッチとトリートメント。',
      '来月は結婚式に出席予定。',
      '顔まわりにレイヤーを入れた。',
      'ボリュームの出る乾かし方を説明。',
      '就職活動のため暗めを希望。',
      'サイドの量を減らし、長さはそのまま。',
    ],
  },
};
