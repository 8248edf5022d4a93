import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { t } from './i18n';
import { toast } from './toast';

export const copyText = async (text) => {
  await setStringAsync(text);
  toast(t('common.copied'));
};

/** Empty when nothing is copied, or the system will not say. */
export const pasteText = () => getStringAsync().catch(() => '');
