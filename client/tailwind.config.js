const { borderRadius, spacing } = require('tailwindcss/defaultTheme');
const { PALETTES } = require('./src/theme/palette');

const mapEntries = (object, change) => Object.fromEntries(Object.entries(object).map(change));
const kebab = (name) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
const variables = (palette) => mapEntries(palette, ([name, colour]) => [`--${kebab(name)}`, colour]);

// So that a browser's large text grows the text alone, as on a phone.
const inPoints = (sizes) =>
  mapEntries(sizes, ([step, size]) => [step, size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,src}/**/*.tsx', './src/theme/*.ts'],
  presets: [require('nativewind/preset')],
  theme: {
    spacing: inPoints(spacing),
    borderRadius: inPoints(borderRadius),
    extend: { colors: mapEntries(PALETTES.light, ([name]) => [kebab(name), `var(--${kebab(name)})`]) },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      }),
  ],
};
