import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { isRightToLeft, t } from '../helpers/i18n';
import { useColors } from '../helpers/theme';

// Without flex, a stack's screens grow with their content on the web and nothing scrolls.
export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** The props that every NavigationContainer takes. */
export const useNavigationLook = () => {
  const { primary, surface } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, primary, background: surface, card: surface } }),
    [primary, surface],
  );
  return { theme, direction: isRightToLeft() ? 'rtl' : 'ltr', documentTitle: { formatter: () => t('common.appName') } };
};
