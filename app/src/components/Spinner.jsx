import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../helpers/theme';

const Spinner = ({ color = 'primary', ...props }) => {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors()[color] ?? color} {...props} />;
};

export default Spinner;
