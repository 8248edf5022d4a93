import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { formatDateTime } from '../../../helpers/format';
import Tick from '../Tick';
import { joinParts, nameOf } from '../wording';

const INKS = { missing: 'secondary', waiting: 'onWarning', paid: 'success' };

/** One member's share. `onSet(share, done)` ticks it; `mayConfirm` offers to confirm a tick that waits. */
const ShareRow = ({ share, statusLabel, mayConfirm, onSet }) => {
  const { t } = useTranslation();
  const { person, status, tickedAt, confirmedBy } = share;
  const name = nameOf(person);
  const details = joinParts(
    tickedAt && formatDateTime(tickedAt),
    confirmedBy && confirmedBy.id !== share.id && t('rounds.confirmedBy', { name: nameOf(confirmedBy) }),
    share.isWaiting && t('tasks.unsent'),
  );
  return (
    <View className="min-h-[56px] flex-row items-center py-1 pe-1.5 ps-4">
      <Avatar name={person.name} url={person.photoUrl} size={36} />
      <View className="flex-1 px-3">
        <Text variant="title" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="meta" numberOfLines={2}>
          <Text variant="meta" bold={status !== 'missing'} color={INKS[status]}>
            {statusLabel}
          </Text>
          {details && ` · ${details}`}
        </Text>
      </View>
      {mayConfirm && status === 'waiting' && (
        <Button
          small
          variant="tint"
          title={t('rounds.confirm')}
          label={t('rounds.confirmFor', { name })}
          onPress={() => onSet(share, true)}
        />
      )}
      <Tick
        label={name}
        checked={status === 'paid'}
        isHalf={status === 'waiting'}
        onPress={() => onSet(share, status === 'missing')}
      />
    </View>
  );
};

export default memo(ShareRow);
