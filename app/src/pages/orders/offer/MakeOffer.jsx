import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Resource from '../../../components/Resource';
import Screen from '../../../components/Screen';
import { useProduct, useStall } from '../../../controllers/discovery';
import { useMyStall } from '../../../controllers/my-stall';
import { useOffer } from '../../../controllers/offers';
import OfferForm from './OfferForm';
import { lineOfProduct } from './use-offer-form';

/**
 * Starts from a product (`productId`), from the other side's price (`replacesId`), or from nothing.
 * Without a `stallId` it is the user's own stall, offering to `buyerId`.
 */
const MakeOffer = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { stallId, productId, replacesId, buyerId } = route.params ?? {};
  const theirs = useStall(stallId);
  const mine = useMyStall({ enabled: !stallId });
  const product = useProduct(productId);
  const earlier = useOffer(replacesId);

  const waiting = [stallId ? theirs : mine, productId && product, replacesId && earlier].find(
    (query) => query && !query.data,
  );
  const stall = stallId ? theirs.data : mine.data?.stall;
  if (waiting || !stall) {
    const action = { title: t('myStall.open'), onPress: () => navigation.navigate('MyStall') };
    return (
      <Screen title={t('offers.offer')}>
        {waiting ? (
          <Resource query={waiting} />
        ) : (
          <EmptyState icon="storefront-outline" message={t('offers.needsStall')} action={action} />
        )}
      </Screen>
    );
  }
  const lines = earlier.data?.items ?? (productId ? [lineOfProduct(product.data)] : []);
  return <OfferForm stall={stall} firstLines={lines} buyerId={buyerId} replacesId={replacesId} />;
};

export default MakeOffer;
