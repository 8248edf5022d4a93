import { t } from './i18n';

export const personName = (person) => person?.name || t('messageText.deletedAccount');
