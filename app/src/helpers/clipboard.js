import { setStringAsync } from 'expo-clipboard';
import { t } from './i18n';
import { toast } from './toast';

export const copyText = async (text) => {
  await setStringAsync(text);
  toast(t('common.copied'));
};
