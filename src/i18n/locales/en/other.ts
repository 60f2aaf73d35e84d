export const other = {
  sections: { business: 'Your business', data: 'Your data', display: 'Display', about: 'About' },
  tags: 'Tags',
  customItems: 'Custom items',
  dataTransfer: 'Import and export',
  rokuyo: 'Rokuyo',
  language: 'Language',
  theme: 'Theme',
  featureRequest: 'Feature request',
  version: 'Version',
  languages: { system: 'System', ja: '日本語', en: 'English' },
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
} as const;
