import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, PALETTES, PERSON_INKS } from './tokens';

/** `light` or `dark`. One listener at the root feeds it, so that a list of rows adds none. */
export const SchemeContext = createContext('light');

/** The colour tokens of the current scheme, for props that take a colour. Styles use class names. */
export const useColors = () => PALETTES[useContext(SchemeContext)];

/** The same ink each time for the same name. */
export const usePersonInk = (name) => {
  const inks = PERSON_INKS[useContext(SchemeContext)];
  return inks[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % inks.length];
};

/** The width that a screen really has: the window's, or the centred column's. */
export const useColumnWidth = () => Math.min(useWindowDimensions().width, COLUMN_WIDTH);
