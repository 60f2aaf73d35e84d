const path = require('node:path');

const { light } = require('./src/theme/palette.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the development project root shares this file.
  content: ['src/**/*.{ts,tsx}', 'dev/{menu,fakes}/**/*.tsx'].map((glob) =>
    path.join(__dirname, glob),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeProvider assigns each variable its light or dark value.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(light).map((token) => [token, `var(--${token})`])),
    },
    extend: { borderRadius: { card: '16px', field: '12px' } },
  },
};
