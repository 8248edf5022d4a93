import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { parseStock } from '../../../../../domain/products.js';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { changeProduct } from '../../../controllers/stall-edits';
import { parsedBy } from '../../../helpers/rules';
import { toastError } from '../../../helpers/toast';
import StockField from '../StockField';

const RULES = object({ stock: parsedBy(parseStock) });

const CountSheet = ({ product, onClose }) => {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { stock: '' },
    validationSchema: RULES,
    onSubmit: ({ stock }) =>
      changeProduct(product.id, { ...parseStock(stock), isSoldOut: false }).then(onClose, toastError),
  });
  return (
    <Sheet
      title={product.title}
      onClose={onClose}
      footer={<Button title={t('common.save')} onPress={form.submitForm} />}
    >
      <StockField form={form} autoFocus onSubmitEditing={form.submitForm} />
    </Sheet>
  );
};

export default CountSheet;
