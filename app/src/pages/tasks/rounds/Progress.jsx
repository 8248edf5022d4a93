import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { roundTotals } from '../../../../../domain/tasks/rounds.js';
import Text from '../../../components/Text';
import { roundFigures } from '../wording';

/** What is collected against what is expected. Ticks that wait for confirmation are the paler stretch. */
const Progress = ({ round, isLarge }) => {
  const { t } = useTranslation();
  const { memberCount } = roundTotals(round);
  const { collected, expected } = roundFigures(round);
  const widthOf = (count) => ({ width: `${(100 * count) / (memberCount || 1)}%` });
  return (
    <View className="gap-1.5">
      <Text color="secondary">
        <Text bold variant={isLarge ? 'heading' : 'body'} color="primary">
          {collected}
        </Text>{' '}
        {t('rounds.outOf', { expected })}
      </Text>
      <View
        aria-hidden
        className={`flex-row overflow-hidden rounded-full bg-field-border ${isLarge ? 'h-2.5' : 'h-1.5'}`}
      >
        <View className="bg-primary" style={widthOf(round.paidCount)} />
        <View className="bg-primary opacity-30" style={widthOf(round.waitingCount)} />
      </View>
    </View>
  );
};

export default Progress;
