import { useTranslation } from 'react-i18next';
import { MARKET_LIMITS } from '../../../../../domain/limits/market.js';
import { isAvailable, isPromoted } from '../../../../../domain/products.js';
import { confirm } from '../../../components/dialogs';
import SwitchRow from '../../../components/SwitchRow';
import { endPromotion, promoteProduct } from '../../../controllers/stall-edits';
import { formatDate } from '../../../helpers/format';
import { toastError } from '../../../helpers/toast';

const Promotion = ({ product, products }) => {
  const { t } = useTranslation();
  const promoted = products.find((each) => !each.isArchived && isPromoted(each, new Date()));
  const isOn = promoted?.id === product.id;

  const start = async () => {
    const question = promoted && {
      title: t('myStall.promote.replaceTitle', { title: product.title }),
      message: t('myStall.promote.replace', { title: promoted.title }),
      action: t('myStall.promote.action'),
    };
    if (!question || (await confirm(question))) await promoteProduct(product.id);
  };
  const offer = isAvailable(product)
    ? t('myStall.promote.hint', { days: MARKET_LIMITS.promotionDays })
    : t('errors.promotion_needs_stock');

  return (
    <SwitchRow
      icon="megaphone-outline"
      title={t('myStall.promote.title')}
      subtitle={isOn ? t('myStall.promote.until', { date: formatDate(product.promotedUntil) }) : offer}
      disabled={!isOn && !isAvailable(product)}
      value={isOn}
      onChange={() => (isOn ? endPromotion(product.id) : start()).catch(toastError)}
    />
  );
};

export default Promotion;
