import { t } from './i18n';

export const personName = (person) => person?.name || t('messageText.deletedAccount');

// `localeCompare` would set up a collator for each pair, which on Android is a trip into Java.
const collator = new Intl.Collator();

export const byName = (one, other) => collator.compare(one.name, other.name);
