import { LANGUAGES } from '../../../domain/languages.js';
import { currentLanguage, t } from '../helpers/i18n';
import { openMenu } from './dialogs';

export const currentLanguageName = () => LANGUAGES.find(({ code }) => code === currentLanguage()).name;

export const chooseLanguage = (onChoose) =>
  openMenu({
    title: t('common.language'),
    items: LANGUAGES.map(({ code, name }) => ({
      label: name,
      selected: code === currentLanguage(),
      onPress: () => onChoose(code),
    })),
  });
