const { PALETTES, RADII } = require('./src/helpers/tokens');

// The app leaves reanimated out (see metro.config.js), and moves things with React Native's own Animated.
const NEED_REANIMATED = [
  'animation',
  'transitionDelay',
  'transitionDuration',
  'transitionProperty',
  'transitionTimingFunction',
];

const kebab = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const mapTokens = (tokens, toEntry) => Object.fromEntries(Object.entries(tokens).map(toEntry));
const variables = (palette) => mapTokens(palette, ([name, colour]) => [`--${kebab(name)}`, colour]);

module.exports = {
  content: ['./App.js', './src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  corePlugins: { preflight: false, ...Object.fromEntries(NEED_REANIMATED.map((name) => [name, false])) },
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#FFFFFF',
      ...mapTokens(PALETTES.light, ([name]) => [kebab(name), `var(--${kebab(name)})`]),
    },
    extend: {
      borderRadius: mapTokens(RADII, ([name, radius]) => [name, `${radius}px`]),
      // On phones nativewind has a width of this name, which would draw our `border-hairline` on all four sides.
      borderWidth: { hairline: undefined },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      }),
  ],
};
