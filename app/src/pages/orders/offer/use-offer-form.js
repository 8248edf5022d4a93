import { useFormik } from 'formik';
import { array, object } from 'yup';
import { ORDER_LIMITS } from '../../../../../domain/limits/orders.js';
import { formatAmount, parsePrice } from '../../../../../domain/money.js';
import { currentLanguage } from '../../../helpers/i18n';
import { parsedBy } from '../../../helpers/rules';

export const lineOfProduct = ({ id, title, unit, packSize, pictureUrl, priceMinor }) => ({
  ...{ productId: id, title, unit, packSize, pictureUrl, priceMinor },
  listPriceMinor: priceMinor,
  qty: 1,
});

/** Each line's `price` is text, as typed. `items` are the lines with what that reads as, or 0. */
export const useOfferForm = ({ country, currency }, firstLines, onSubmit) => {
  const language = currentLanguage();
  const read = (text) => parsePrice(text, { country, language });
  const editable = (line) => ({ ...line, price: formatAmount(line.priceMinor, { currency, language }) });
  const priced = (lines) => lines.map((line) => ({ ...line, priceMinor: read(line.price).minor ?? 0 }));

  const form = useFormik({
    initialValues: { lines: firstLines.map(editable), note: '', hours: ORDER_LIMITS.offerHours },
    validationSchema: object({ lines: array(object({ price: parsedBy(read) })) }),
    onSubmit: async ({ lines, ...rest }) =>
      onSubmit({
        ...rest,
        items: priced(lines).map(({ productId, qty, priceMinor }) => ({ productId, qty, priceMinor })),
      }),
  });
  const { lines } = form.values;
  const remove = (id) =>
    form.setFieldValue(
      'lines',
      lines.filter(({ productId }) => productId !== id),
    );
  const add = (product) => form.setFieldValue('lines', [...lines, editable(lineOfProduct(product))]);
  return { form, items: priced(lines), add, remove };
};
