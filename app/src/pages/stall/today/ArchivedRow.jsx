import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { changeProduct } from '../../../controllers/stall-edits';
import { formatMoney } from '../../../helpers/format';
import { toastError } from '../../../helpers/toast';
import Thumb from '../Thumb';

const ArchivedRow = ({ product }) => {
  const { t } = useTranslation();
  const restore = () => changeProduct(product.id, { isArchived: false }).catch(toastError);
  return (
    <Row
      start={<Thumb product={product} />}
      title={product.title}
      subtitle={product.isRemoved ? t('errors.product_removed') : formatMoney(product.priceMinor, product.currency)}
      end={!product.isRemoved && <Button small variant="tint" title={t('myStall.product.restore')} onPress={restore} />}
      className="border-b border-hairline"
    />
  );
};

export default ArchivedRow;
