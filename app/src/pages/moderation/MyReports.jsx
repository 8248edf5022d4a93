import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useMyReports } from '../../controllers/reports';
import { formatDate } from '../../helpers/format';
import { targetIcon, targetName } from './targets';

const TONES = { open: 'warning', upheld: 'success', dismissed: 'quiet' };

const MyReports = () => {
  const { t } = useTranslation();
  const reports = useMyReports();

  const renderReport = ({ item: { targetType, excerpt, reason, note, status, createdAt } }) => (
    <View className="flex-row gap-3 border-b border-hairline px-4 py-3">
      <Icon name={targetIcon(targetType)} color="primary" />
      <View className="flex-1 gap-1">
        <Text variant="title" bold>{`${targetName(targetType)} · ${t(`report.reasons.${reason}`)}`}</Text>
        {Boolean(excerpt) && <Text numberOfLines={2}>{excerpt}</Text>}
        {Boolean(note) && <Text color="secondary">{t('myReports.note', { note })}</Text>}
        <View className="flex-row items-center justify-between gap-2 pt-1">
          <Tag tone={TONES[status]} label={t(`myReports.status.${status}`)} />
          <Text variant="meta">{formatDate(createdAt)}</Text>
        </View>
      </View>
    </View>
  );

  return (
    <Screen title={t('myReports.title')}>
      <PagedList
        query={reports}
        renderItem={renderReport}
        empty={{ icon: 'flag-outline', message: t('myReports.none') }}
      />
    </Screen>
  );
};

export default MyReports;
