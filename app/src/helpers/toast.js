import { showMessage } from 'react-native-flash-message';
import { errorText } from './i18n';

/** A passing notice. `action` is `{label, onPress}`, such as Undo. */
export const toast = (message, { action, failed } = {}) =>
  showMessage({ message, action, failed, duration: action || failed ? 5000 : 2500 });

export const toastError = (error) => toast(errorText(error), { failed: true });
