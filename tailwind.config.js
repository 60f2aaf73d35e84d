const { light } = require('./src/theme/palette.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/{menu,fakes}/**/*.tsx'] },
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
