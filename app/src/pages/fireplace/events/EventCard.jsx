import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import { confirm, openMenu } from '../../../components/dialogs';
import IconButton from '../../../components/IconButton';
import Picture from '../../../components/Picture';
import ReportSheet from '../../../components/ReportSheet';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import { useCancelEvent, useUsualQuality } from '../../../controllers/fireplace';
import { formatDateTime } from '../../../helpers/format';
import { toastError } from '../../../helpers/toast';
import { useMe } from '../../../repository/session';

const EventCard = ({ event, openSheet }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancellation = useCancelEvent();
  const isSavingData = useUsualQuality() === 'low';
  const { id, title, startsAt, videoId, stallId, isCancelled } = event;
  const isOwn = useMe()?.id === event.organizerId;

  const cancel = async () => {
    const question = { title: t('fireplace.event.cancelTitle'), message: t('fireplace.event.cancelHint') };
    const isSure = await confirm({ ...question, action: t('fireplace.event.cancel'), destructive: true });
    if (isSure) cancellation.mutate(id, { onError: toastError });
  };
  const action = isOwn
    ? { icon: 'close-circle-outline', label: t('fireplace.event.cancel'), destructive: true, onPress: cancel }
    : {
        icon: 'flag-outline',
        label: t('fireplace.report'),
        onPress: () => openSheet(ReportSheet, { targetType: 'event', targetId: id }),
      };

  return (
    <View className="mx-4 mt-4 overflow-hidden rounded-card border border-field-border">
      {Boolean(event.thumbUrl) && !isCancelled && (
        <Picture url={event.thumbUrl} thumb={isSavingData} className="aspect-video" />
      )}
      <View className="flex-row items-start gap-3 py-3 ps-3">
        <View aria-hidden className="min-w-14 items-center rounded-card bg-tint p-2">
          <Text variant="header" color="onTint">
            {moment(startsAt).format('D')}
          </Text>
          <Text variant="meta" color="onTint">
            {moment(startsAt).format('MMM')}
          </Text>
        </View>
        <View className="flex-1 gap-0.5">
          {isCancelled && <Tag tone="error" label={t('fireplace.event.cancelled')} />}
          <Text variant="title" bold>
            {title}
          </Text>
          <Text>{formatDateTime(startsAt)}</Text>
          <Text>{event.place}</Text>
          <Text variant="meta">{t('fireplace.event.by', { name: event.organizerName })}</Text>
        </View>
        {!(isOwn && isCancelled) && (
          <IconButton
            icon="ellipsis-horizontal"
            size={20}
            color="secondary"
            label={t('fireplace.optionsFor', { title })}
            onPress={() => openMenu({ title, items: [action] })}
          />
        )}
      </View>
      {Boolean(videoId || stallId) && (
        <View className="flex-row gap-2 px-3 pb-3">
          {Boolean(videoId) && (
            <Button
              small
              variant="tint"
              icon="play"
              title={t('fireplace.event.watch')}
              onPress={() => navigation.navigate('Video', { id: videoId })}
            />
          )}
          {Boolean(stallId) && (
            <Button
              small
              variant="quiet"
              icon="storefront-outline"
              className="shrink"
              title={event.stallName}
              onPress={() => navigation.navigate('Stall', { stallId })}
            />
          )}
        </View>
      )}
    </View>
  );
};

export default memo(EventCard);
