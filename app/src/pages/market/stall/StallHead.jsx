import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { arePricesCheckedToday } from '../../../../../domain/opening-hours.js';
import { coverPicture } from '../../../../../domain/pictures.js';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import RatePrompt from '../../../components/orders/RatePrompt';
import { useProductTalk } from '../../../components/orders/use-product-talk';
import Picture from '../../../components/Picture';
import Rating from '../../../components/Rating';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import { useFollowing } from '../../../controllers/discovery';
import { useKnownPosition } from '../../../controllers/position';
import { toastError } from '../../../helpers/toast';
import { useDataSaver } from '../../../repository/device-settings';
import { useMe } from '../../../repository/session';
import ZoneNearby from '../../wifi-zones/ZoneNearby';
import { CATEGORY_ICONS, distanceTo, joinFacts, openingOf } from '../stall-facts';

const StallHead = ({ stall }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMine = useMe().id === stall.ownerId;
  const pin = useKnownPosition();
  const savingData = useDataSaver();
  const { following, followerCount, toggle } = useFollowing(stall.id, { onError: toastError });
  const { messageSeller, busy } = useProductTalk();
  const opening = openingOf(stall);

  return (
    <View>
      {savingData && !stall.photoUrl ? (
        <View className="h-16 bg-tint" />
      ) : (
        <Picture url={stall.photoUrl ?? coverPicture(stall.category)} thumb={savingData} className="h-32" />
      )}
      <View className="gap-2 px-4 pb-2">
        <View className="-mt-8 flex-row items-end justify-between">
          <View className="h-16 w-16 items-center justify-center rounded-full border-4 border-surface bg-primary">
            <Icon name={CATEGORY_ICONS[stall.category]} size={28} color="onPrimary" />
          </View>
          <View>
            <Rating average={stall.ratingAvg} count={stall.ratingCount} />
          </View>
        </View>
        <View>
          <Text variant="header">{stall.name}</Text>
          <Text color="secondary">
            {joinFacts(
              t(`stallCategories.${stall.category}`),
              distanceTo(stall, pin),
              followerCount > 0 && t('discovery.followers', { count: followerCount }),
            )}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Tag icon="time-outline" tone={opening.open ? 'success' : 'warning'} label={opening.label} />
          {arePricesCheckedToday(stall, Date.now()) && (
            <Tag icon="checkmark-circle-outline" tone="tint" label={t('discovery.pricesChecked')} />
          )}
        </View>
        <ZoneNearby stall={stall} />
        {isMine ? (
          <Button
            small
            variant="tint"
            icon="create-outline"
            title={t('discovery.manage')}
            onPress={() => navigation.navigate('MyStall')}
          />
        ) : (
          <View className="flex-row flex-wrap gap-2">
            <Button
              small
              className="grow"
              icon="chatbubble-outline"
              title={t('discovery.messageSeller')}
              loading={busy}
              onPress={() => messageSeller({ stall })}
            />
            <Button
              small
              className="grow"
              variant={following ? 'tint' : 'quiet'}
              icon={following ? 'heart' : 'heart-outline'}
              title={t(following ? 'discovery.following' : 'discovery.follow')}
              loading={toggle.isPending}
              onPress={toggle.mutate}
            />
          </View>
        )}
        <RatePrompt stallId={stall.id} className="" />
      </View>
    </View>
  );
};

export default StallHead;
