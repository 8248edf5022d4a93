import { useTranslation } from 'react-i18next';
import FormField from '../../components/FormField';

const StockField = (field) => {
  const { t } = useTranslation();
  return (
    <FormField
      name="stock"
      label={t('myStall.count.label')}
      hint={t('myStall.count.hint')}
      inputMode="numeric"
      maxLength={12}
      {...field}
    />
  );
};

export default StockField;
