import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOpenNow } from '../../../../../domain/opening-hours.js';
import { coverPicture } from '../../../../../domain/pictures.js';
import { hoursLabel } from '../../../../../domain/product-words.js';
import Notice from '../../../components/Notice';
import ReachableOffer from '../../../components/notifications/ReachableOffer';
import Picture from '../../../components/Picture';
import Row from '../../../components/Row';
import SwitchRow from '../../../components/SwitchRow';
import Tile from '../../../components/Tile';
import { useOrderSummary } from '../../../controllers/orders';
import { changeStall } from '../../../controllers/stall-edits';
import { toastError } from '../../../helpers/toast';
import { shareStall } from './share-stall';
import Unsent from './Unsent';

const statusOf = (stall, t) => {
  if (!stall.isOpen) return t('myStall.closed');
  const now = t(isOpenNow(stall, new Date()) ? 'stallPage.open' : 'myStall.afterHours');
  return stall.hours ? `${now} · ${hoursLabel(stall.hours, t)}` : now;
};

/** The top of Today: open or closed, the ways on, and anything that has not been sent. */
const Overview = ({ stall, products, isLive }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const waiting = useOrderSummary({ enabled: isLive }).data?.waiting;
  const orders = t('myStall.orders');
  const whenLive = (...route) => ({ disabled: !isLive, onPress: () => navigate(...route) });

  return (
    <View className="gap-3 border-b border-hairline pb-3 pt-2">
      <SwitchRow
        label={t('myStall.openSwitch')}
        start={
          <Picture thumb url={stall.photoUrl ?? coverPicture(stall.category)} className="h-14 w-14 rounded-card" />
        }
        title={stall.name}
        subtitle={statusOf(stall, t)}
        value={stall.isOpen}
        onChange={(isOpen) => changeStall({ isOpen }).catch(toastError)}
      />
      <View className="flex-row px-2">
        <Tile
          icon="receipt-outline"
          label={orders}
          aria-label={waiting ? t('common.withNew', { label: orders, count: waiting }) : orders}
          badge={waiting}
          {...whenLive('IncomingOrders')}
        />
        <Tile icon="stats-chart-outline" label={t('myStall.summary.title')} {...whenLive('StallSummary')} />
        <Tile
          icon="share-social-outline"
          label={t('common.share')}
          onPress={() => shareStall({ stall, products, isLive })}
        />
        <Tile icon="eye-outline" label={t('myStall.preview')} {...whenLive('Stall', { stallId: stall.id })} />
      </View>
      {stall.category === 'artist' && (
        <Row
          icon="color-palette-outline"
          title={t('gallery.title')}
          subtitle={t('gallery.hint')}
          {...whenLive('GalleryEditor')}
        />
      )}
      {stall.category === 'frame_maker' && (
        <Row icon="color-palette-outline" title={t('gallery.artists')} {...whenLive('LinkedArtists')} />
      )}
      {!stall.isListed && <Notice tone="warning" message={t('myStall.delisted')} className="mx-4 rounded-card" />}
      {isLive && <ReachableOffer className="mx-4 rounded-card" />}
      <Unsent isLive={isLive} />
    </View>
  );
};

export default Overview;
