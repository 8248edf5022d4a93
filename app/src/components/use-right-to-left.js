import { useSyncExternalStore } from 'react';
import { isRightToLeft, onLanguageChange } from '../helpers/i18n';

/** For parts that show no words of their own, and so would not be drawn again when the language changes. */
export const useRightToLeft = () => useSyncExternalStore(onLanguageChange, isRightToLeft);
