import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import { confirm } from '../../components/dialogs';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import JobFacts from '../../components/posting/JobFacts';
import PostText from '../../components/posting/PostText';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useGoBack } from '../../components/use-go-back';
import { useOpenChat } from '../../components/use-open-chat';
import { useCloseJob } from '../../controllers/communities';
import { formatDateTime } from '../../helpers/format';
import { personName } from '../../helpers/person-name';
import { toastError } from '../../helpers/toast';
import { useMe } from '../../repository/session';
import EntryStatus from './EntryStatus';
import { useEntryMenu } from './use-entry-menu';

const JobPage = ({ job }) => {
  const { t } = useTranslation();
  const { poster, community, status } = job;
  const isMine = useMe()?.id === poster.id;
  const [sheet, showMenu] = useEntryMenu('job', job, community, useGoBack());
  const { openChat, isOpening } = useOpenChat();
  const close = useCloseJob(job.id, { onError: toastError });

  const askToClose = async () => {
    if (await confirm({ title: t('communities.job.closeTitle'), action: t('communities.job.close') })) close.mutate();
  };
  const footer = isMine
    ? status === 'open' && (
        <Button variant="quiet" title={t('communities.job.close')} loading={close.isPending} onPress={askToClose} />
      )
    : status !== 'closed' && (
        <Button
          icon="chatbubble-outline"
          title={t('communities.job.messagePoster')}
          loading={isOpening}
          onPress={() => openChat(poster.id)}
        />
      );

  return (
    <Screen
      scroll
      title={t('communities.job.title')}
      subtitle={community.name}
      actions={<IconButton icon="ellipsis-vertical" label={t('common.options')} onPress={showMenu} />}
      footer={footer}
    >
      <View className="gap-2">
        <Text variant="heading">{job.title}</Text>
        <JobFacts job={job} />
        <EntryStatus entry={job} />
      </View>
      <PostText text={job.description} />
      <Row
        className="-mx-4 border-y border-hairline"
        start={<Avatar name={poster.name} url={poster.photoUrl} size={40} />}
        title={personName(poster)}
        subtitle={formatDateTime(job.createdAt)}
      />
      {!isMine && <Notice icon="shield-checkmark-outline" message={t('communities.job.caution')} />}
      {sheet}
    </Screen>
  );
};

export default JobPage;
