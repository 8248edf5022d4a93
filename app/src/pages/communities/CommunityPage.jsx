import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import PagedList from '../../components/PagedList';
import Picture from '../../components/Picture';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import TextTabs from '../../components/TextTabs';
import { useEntries } from '../../controllers/communities';
import JobRow from './JobRow';
import MembersOnly from './MembersOnly';
import ThreadRow from './ThreadRow';
import { useCommunityMenu } from './use-community-menu';

const KINDS = {
  thread: { Row: ThreadRow, icon: 'chatbubbles-outline' },
  job: { Row: JobRow, icon: 'briefcase-outline' },
};

const CommunityPage = ({ community, kind }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, topic, coverUrl, memberCount, queueCount } = community;
  const entries = useEntries(kind, id);
  const [sheet, showMenu] = useCommunityMenu(community);
  const { Row, icon } = KINDS[kind];

  const header = (
    <View>
      {Boolean(coverUrl) && <Picture url={coverUrl} className="h-28" />}
      <View className="gap-3 px-4 pb-1 pt-3">
        <Text>{topic}</Text>
        {queueCount > 0 && (
          <Notice
            tone="warning"
            icon="shield-checkmark-outline"
            message={t('communities.toReview', { count: queueCount })}
            end={
              <Button
                small
                variant="text"
                title={t('communities.review')}
                onPress={() => navigation.navigate('Moderation', { scopeId: id })}
              />
            }
          />
        )}
      </View>
      <TextTabs
        tabs={Object.keys(KINDS).map((value) => ({ value, label: t(`communities.${value}.tab`) }))}
        value={kind}
        onChange={(tab) => navigation.setParams({ tab })}
      />
    </View>
  );
  const footer = (
    <MembersOnly community={community}>
      <Button
        icon={icon}
        title={t(`communities.${kind}.add`)}
        onPress={() => navigation.navigate('EntryForm', { communityId: id, kind })}
      />
    </MembersOnly>
  );

  return (
    <Screen
      title={name}
      subtitle={t('communities.memberCount', { count: memberCount })}
      actions={<IconButton icon="ellipsis-vertical" label={t('common.options')} onPress={showMenu} />}
      footer={footer}
    >
      <PagedList
        query={entries}
        header={header}
        renderItem={({ item }) => <Row entry={item} community={community} />}
        empty={{ icon, message: t(`communities.${kind}.none`) }}
      />
      {sheet}
    </Screen>
  );
};

export default CommunityPage;
