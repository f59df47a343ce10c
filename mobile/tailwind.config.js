const { colors, fonts, radii } = require('./src/constants/theme');

module.exports = {
  presets: [require('nativewind/preset')],
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: fonts,
    extend: { borderRadius: radii },
  },
};
