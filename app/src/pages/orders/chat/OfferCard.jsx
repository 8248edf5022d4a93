import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { offerStatusAt, offerStepsFor } from '../../../../../domain/orders/offers.js';
import { sideOf } from '../../../../../domain/orders/steps.js';
import { useAnswerOffer } from '../../../controllers/offers';
import { formatDateTime } from '../../../helpers/format';
import { toastError } from '../../../helpers/toast';
import { useMe } from '../../../repository/session';
import Button from '../../../components/Button';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import DealCard from './DealCard';
import { useServerTime } from '../use-server-time';

const TONES = { asked: 'warning', open: 'tint', agreed: 'success', ordered: 'success' };

/** A price named by the buyer or offered by the seller, with whatever answers are open to this side. */
const OfferCard = ({ data: offer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerTime();
  const answer = useAnswerOffer(offer.id);
  const { id, stallId, buyerId } = offer;
  const side = sideOf(offer, useMe().id);
  const steps = offerStepsFor(offer, side, now);
  const isBuyers = offer.authorId === buyerId;
  const status = offerStatusAt(offer, now);
  const state = status === 'open' && isBuyers ? 'agreed' : status;

  const screens = {
    order: () => navigation.navigate('Checkout', { stallId, offerId: id }),
    counter: () => navigation.navigate('MakeOffer', { stallId, buyerId, replacesId: id }),
  };
  const button = (step, look) =>
    steps.includes(step) && (
      <Button
        small
        title={t(`offers.do.${step}`)}
        loading={answer.isPending && answer.variables === step}
        onPress={screens[step] ?? (() => answer.mutate(step, { onError: toastError }))}
        {...look}
      />
    );

  return (
    <DealCard
      title={t(isBuyers ? 'offers.namedPrice' : 'offers.offer')}
      tag={<Tag label={t(`offers.states.${state}`)} tone={TONES[state]} />}
      deal={offer}
      facts={steps.length > 0 && t('offers.until', { time: formatDateTime(offer.expiresAt) })}
    >
      {Boolean(offer.note) && <Text>{offer.note}</Text>}
      {button('order')}
      {button('accept')}
      {steps.includes('counter') && (
        <View className="flex-row flex-wrap gap-2">
          {button('counter', { variant: 'quiet', className: 'grow' })}
          {button('decline', { variant: 'quiet', className: 'grow' })}
        </View>
      )}
      {button('withdraw', { variant: 'quiet' })}
      {Boolean(offer.orderId) && side === 'buyer' && (
        <Button
          small
          variant="quiet"
          title={t('orders.view')}
          onPress={() => navigation.navigate('Order', { id: offer.orderId })}
        />
      )}
    </DealCard>
  );
};

export default OfferCard;
