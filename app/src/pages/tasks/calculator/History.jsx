import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Row from '../../../components/Row';
import { useCalculatorHistory } from '../../../repository/tasks';

/** As tall as the keypad that it replaces, so that the sheet does not jump. */
const History = ({ onPick }) => {
  const { t } = useTranslation();
  const { sums, forget } = useCalculatorHistory();
  return (
    <ScrollView nestedScrollEnabled className="-mx-4 h-[312px]" contentContainerClassName="grow">
      {sums.map(({ value, working }) => (
        <Row key={working} title={working} end={null} onPress={() => onPick(value)} />
      ))}
      {sums.length ? (
        <Button small variant="dangerText" title={t('calculator.clearHistory')} onPress={forget} />
      ) : (
        <EmptyState icon="time-outline" message={t('calculator.noHistory')} />
      )}
    </ScrollView>
  );
};

export default History;
