import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { create } from 'zustand';
import { errorText } from './i18n';

/** The notice on screen, for a modal that would cover it. */
export const useToast = create(() => ({ shown: null }));

/** A passing notice. `action` is `{label, onPress}`, such as Undo. */
export const toast = (message, { action, failed } = {}) => {
  const shown = { message, action, failed };
  useToast.setState({ shown });
  // A phone's screen reader does not read out an `alert` by itself.
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({
    ...shown,
    duration: action || failed ? 5000 : 2500,
    onHide: () => useToast.getState().shown === shown && useToast.setState({ shown: null }),
  });
};

export const toastError = (error) => toast(errorText(error), { failed: true });
