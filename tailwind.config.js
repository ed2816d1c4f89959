const { THEME_COLORS } = require('./src/shared/ui/theme/colors');

const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map(token => [token, `var(--${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}', '!./src/**/tests/**'] },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    fontSize: {
      caption: ['12px', '17px'],
      label: ['13px', '18px'],
      detail: ['14px', '20px'],
      body: ['15px', '21px'],
      title: ['16px', '22px'],
      navigation: ['17px', '23px'],
      heading: ['19px', '25px'],
      display: ['24px', '30px'],
      hero: ['30px', '38px'],
    },
    extend: { colors, fontFamily: { inter: ['Inter'] } },
  },
};
