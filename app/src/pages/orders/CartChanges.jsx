import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { formatMoney } from '../../helpers/format';

/** What has changed at the stall since these lines went into the cart. */
const CartChanges = ({ changes }) => {
  const { t } = useTranslation();
  const describe = ({ kind, line, next }) =>
    t(`cart.changes.${kind}`, {
      title: line.title,
      count: next.qty,
      was: formatMoney(line.priceMinor, line.currency),
      now: formatMoney(next.priceMinor, line.currency),
    });
  return (
    changes.length > 0 && (
      <Notice tone="warning" icon="alert-circle-outline" message={changes.map(describe).join('\n')} />
    )
  );
};

export default CartChanges;
