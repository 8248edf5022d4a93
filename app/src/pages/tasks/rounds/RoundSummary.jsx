import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import { openMenu } from '../../../components/dialogs';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import { useNudge, useRounds } from '../../../controllers/tasks/rounds';
import { toast, toastError } from '../../../helpers/toast';
import { fullDay, joinParts, roundFigures, roundTerms } from '../wording';
import Progress from './Progress';

const RoundSummary = ({ round, today, isRunner }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nudge = useNudge(round);
  const turns = useRounds(round.conversationId).items.filter(({ seriesId }) => seriesId === round.seriesId);
  const othersMissing = round.missingCount - Number(round.myStatus === 'missing');
  const wasNudged = round.nudgedOn >= today;

  const sendNudge = () =>
    nudge.mutateAsync().then(() => toast(t('rounds.nudged', { count: othersMissing })), toastError);

  const showTurns = () =>
    openMenu({
      title: t('rounds.history'),
      items: turns
        .sort((a, b) => b.number - a.number)
        .map((turn) => ({
          label: joinParts(t('rounds.number', { number: turn.number }), turn.dueDate && fullDay(turn.dueDate)),
          hint: joinParts(
            t('rounds.figures', roundFigures(turn)),
            turn.missingCount > 0 && t('rounds.missing', { count: turn.missingCount }),
          ),
          selected: turn.id === round.id,
          onPress: () => navigation.replace('Round', { id: round.conversationId, roundId: turn.id }),
        })),
    });

  return (
    <View className="gap-3 p-4 pb-2">
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="header" className="flex-1">
            {round.title}
          </Text>
          {round.closed && <Tag label={t('rounds.past')} />}
        </View>
        <Text color="secondary">{roundTerms(round, today)}</Text>
      </View>
      <Progress isLarge round={round} />
      <Text variant="meta">{t('rounds.onlyRecords')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {isRunner && othersMissing > 0 && (
          <Button
            small
            variant="tint"
            icon="notifications-outline"
            title={wasNudged ? t('rounds.nudgedToday') : t('rounds.nudge', { count: othersMissing })}
            disabled={wasNudged || !round.rev}
            loading={nudge.isPending}
            onPress={sendNudge}
          />
        )}
        {turns.length > 1 && (
          <Button small variant="quiet" icon="albums-outline" title={t('rounds.history')} onPress={showTurns} />
        )}
      </View>
    </View>
  );
};

export default RoundSummary;
