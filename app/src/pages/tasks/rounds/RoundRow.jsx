import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { setMyShareDone } from '../../../controllers/tasks/rounds';
import { toastError } from '../../../helpers/toast';
import Tick from '../Tick';
import { joinParts, roundFigures, roundTerms } from '../wording';
import Progress from './Progress';

/** A round in a list or in a chat card. Its tick is the user's own share. */
const RoundRow = ({ round, me, today, where, className = 'pe-4 ps-1.5' }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, conversationId, title, myStatus, missingCount, waitingCount } = round;
  const terms = joinParts(roundTerms(round, today), where);
  const standing = joinParts(
    missingCount > 0 && t('rounds.missing', { count: missingCount }),
    myStatus === 'waiting'
      ? t('rounds.mineWaiting')
      : waitingCount > 0 && t('rounds.toConfirm', { total: waitingCount }),
  );

  return (
    <View className={`flex-row items-start ${className}`}>
      <Tick
        label={t('rounds.myShare', { title })}
        checked={myStatus === 'paid'}
        isHalf={myStatus === 'waiting'}
        disabled={!myStatus}
        onPress={() => setMyShareDone(round, me, myStatus === 'missing').catch(toastError)}
      />
      <Touchable
        label={joinParts(title, terms, t('rounds.figures', roundFigures(round)), standing)}
        onPress={() => navigation.navigate('Round', { id: conversationId, roundId: id })}
        className="flex-1 gap-1 py-2.5 ps-1"
      >
        <Text variant="title" bold numberOfLines={2}>
          {title}
        </Text>
        {Boolean(terms) && <Text variant="meta">{terms}</Text>}
        <Progress round={round} />
        {Boolean(standing) && <Text variant="meta">{standing}</Text>}
      </Touchable>
    </View>
  );
};

export default memo(RoundRow);
