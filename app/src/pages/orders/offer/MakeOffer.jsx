import { useTranslation } from 'react-i18next';
import Resource from '../../../components/Resource';
import Screen from '../../../components/Screen';
import { useProduct, useStall } from '../../../controllers/discovery';
import { useOffer } from '../../../controllers/offers';
import OfferForm from './OfferForm';
import { lineOfProduct } from './use-offer-form';

/** Starts from a product (`productId`), from the other side's price (`replacesId`), or from nothing. */
const MakeOffer = ({ route }) => {
  const { t } = useTranslation();
  const { stallId, productId, replacesId, buyerId } = route.params;
  const stall = useStall(stallId);
  const product = useProduct(productId);
  const earlier = useOffer(replacesId);

  const waiting = [stall, productId && product, replacesId && earlier].find((query) => query && !query.data);
  if (waiting) {
    return (
      <Screen title={t('offers.offer')}>
        <Resource query={waiting} />
      </Screen>
    );
  }
  const lines = earlier.data?.items ?? (productId ? [lineOfProduct(product.data)] : []);
  return <OfferForm stall={stall.data} firstLines={lines} buyerId={buyerId} replacesId={replacesId} />;
};

export default MakeOffer;
