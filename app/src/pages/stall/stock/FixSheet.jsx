import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import ProductFields from '../ProductFields';
import { productFieldsOf, productRules, productValuesOf } from '../rules';

/** Corrects one entry of a review. `onDone` gets its new row, or null to leave it out. */
const FixSheet = ({ entry, stall, onDone, onClose }) => {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: productValuesOf(entry.product ?? { title: entry.title }, stall),
    validationSchema: object(productRules(stall)),
    onSubmit: (values) => {
      const { priceMinor: minor, ...fields } = productFieldsOf(values, stall);
      onDone({ ...entry.row, ...fields, minor });
    },
  });
  return (
    <Sheet
      title={t('myStall.review.lineTitle', { line: entry.line })}
      onClose={onClose}
      footer={
        <>
          <Button title={t('common.done')} onPress={form.submitForm} />
          <Button small variant="dangerText" title={t('myStall.review.leaveOut')} onPress={() => onDone(null)} />
        </>
      }
    >
      {Boolean(entry.text) && <Notice icon="document-text-outline" message={entry.text.trim().slice(0, 300)} />}
      <ProductFields form={form} stall={stall} />
    </Sheet>
  );
};

export default FixSheet;
