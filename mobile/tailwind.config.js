const { COLORS_BY_SCHEME } = require('./src/constants/colors');
const { fonts, radii } = require('./src/constants/theme');

// ThemeProvider sets these variables.
const colors = Object.fromEntries(
  Object.keys(COLORS_BY_SCHEME.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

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
