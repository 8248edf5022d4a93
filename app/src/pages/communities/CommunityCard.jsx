import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isMemberRole } from '../../../../domain/communities.js';
import Picture from '../../components/Picture';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import JoinButton from './JoinButton';

const CommunityCard = ({ community }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, topic, coverUrl, memberCount, role, queueCount } = community;
  return (
    <View className="mx-4 mt-3 overflow-hidden rounded-card border border-field-border">
      <Touchable onPress={() => navigation.navigate('Community', { id })}>
        {Boolean(coverUrl) && <Picture thumb url={coverUrl} className="h-24" />}
        <View className="gap-0.5 px-3 pt-3">
          <Text variant="title" bold numberOfLines={2}>
            {name}
          </Text>
          <Text color="secondary" numberOfLines={2}>
            {topic}
          </Text>
        </View>
      </Touchable>
      <View className="min-h-14 flex-row flex-wrap items-center gap-2 px-3 pb-1">
        <Text variant="meta" className="grow">
          {t('communities.memberCount', { count: memberCount })}
        </Text>
        <View className="shrink flex-row flex-wrap gap-2">
          {queueCount > 0 && <Tag tone="warning" label={t('communities.toReview', { count: queueCount })} />}
          {isMemberRole(role) && <Tag tone="tint" label={t(`communities.roles.${role}`)} />}
        </View>
        {!role && <JoinButton small variant="tint" community={community} className="min-w-24" />}
      </View>
    </View>
  );
};

export default memo(CommunityCard);
