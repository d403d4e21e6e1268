const {colors, fonts, textSizes} = require('./src/constants/theme');

const mapValues = (object, transform) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );

const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 16, 18,
  20, 24, 28, 32, 36, 40, 44, 48, 56, 64, 72, 80, 96,
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // NativeWind throws on a colour scheme change in the default `media` mode.
  darkMode: 'class',
  theme: {
    colors,
    // Each weight is its own font file, so `font-bold` selects a family.
    fontFamily: mapValues(fonts, family => [family]),
    fontWeight: {},
    // Only text is in rem, so the root font size scales text and not layout.
    fontSize: mapValues(textSizes, sizes => sizes.map(dp => `${dp / 16}rem`)),
    spacing: {
      px: '1px',
      ...Object.fromEntries(SPACING_STEPS.map(step => [step, `${step * 4}px`])),
    },
    borderRadius: {
      none: '0px',
      sm: '4px',
      md: '6px',
      lg: '8px',
      xl: '12px',
      '2xl': '20px',
      full: '9999px',
    },
  },
};
