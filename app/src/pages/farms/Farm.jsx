import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Awaited from '../../components/Awaited';
import Button from '../../components/Button';
import Directions from '../../components/map/Directions';
import ProfileHead from '../../components/ProfileHead';
import ReportPersonButton from '../../components/ReportPersonButton';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useContactFarmer, useFarm } from '../../controllers/farms';
import { toastError } from '../../helpers/toast';
import { useMe } from '../../repository/session';
import { joinFacts } from '../market/stall-facts';
import FarmPicture from './FarmPicture';

const Farm = ({ route: { params }, navigation }) => {
  const { t } = useTranslation();
  const query = useFarm(params.id);
  const isMine = useMe().id === query.data?.ownerId;
  const contact = useContactFarmer(params.id, {
    onSuccess: ({ id }) => navigation.navigate('Conversation', { id }),
    onError: toastError,
  });

  const footer = isMine ? (
    <Button
      variant="tint"
      icon="create-outline"
      title={t('farms.edit')}
      onPress={() => navigation.navigate('FarmEditor', { id: params.id })}
    />
  ) : (
    <Button icon="chatbubble-outline" title={t('farms.contact')} loading={contact.isPending} onPress={contact.mutate} />
  );

  return (
    <Awaited title={t('farms.farm')} query={query}>
      {(farm) => (
        <Screen title={t('farms.farm')} actions={<ReportPersonButton userId={farm.ownerId} />} footer={footer}>
          <ScrollView>
            <ProfileHead avatar={<FarmPicture farm={farm} size={80} />} name={farm.name} note={farm.owner.name}>
              <View className="flex-row flex-wrap gap-2">
                {farm.produce.map((crop) =>
                  crop === farm.promotedProduce ? (
                    <Tag
                      key={crop}
                      tone="tint"
                      icon="megaphone-outline"
                      label={joinFacts(crop, t('promotion.label'))}
                    />
                  ) : (
                    <Tag key={crop} label={crop} />
                  ),
                )}
              </View>
            </ProfileHead>
            <Directions type="farm" to={farm} icon="leaf" />
            <Text variant="meta" className="p-4">
              {t(isMine ? 'nearMe.private' : 'farms.roughPin')}
            </Text>
          </ScrollView>
        </Screen>
      )}
    </Awaited>
  );
};

export default Farm;
