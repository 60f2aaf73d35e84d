import type { Translation } from '../../translation';
import type { other as english } from '../en/other';

export const other: Translation<typeof english> = {
  sections: {
    business: 'お店の設定',
    data: 'データ',
    display: '表示',
    about: 'このアプリについて',
  },
  tags: 'タグ',
  customItems: 'カスタム項目',
  dataTransfer: '取り込み・書き出し',
  rokuyo: '六曜',
  language: '言語',
  theme: 'テーマ',
  featureRequest: '機能のリクエスト',
  version: 'バージョン',
  languages: { system: '端末に合わせる', ja: '日本語', en: 'English' },
  themes: { system: '端末に合わせる', light: 'ライト', dark: 'ダーク' },
};
