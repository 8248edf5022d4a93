import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Progress from '../../../components/Progress';
import Text from '../../../components/Text';
import { useCatalogueFile } from '../../../controllers/catalogue-file';
import { errorText } from '../../../helpers/i18n';
import { toastError } from '../../../helpers/toast';
import Foot from './Foot';

const FromFile = ({ stall, onRead }) => {
  const { t } = useTranslation();
  const { choose, isReading, progress, error, fileName } = useCatalogueFile(stall.country, (entries) =>
    onRead({ entries }),
  );
  return (
    <>
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon="document-text-outline"
          title={t('myStall.stock.fileTitle')}
          message={t('myStall.stock.fileHint')}
        />
      </ScrollView>
      <Foot>
        {isReading && <Progress label={t('myStall.stock.reading', { name: fileName })} part={progress} />}
        {error && (
          <Text role="alert" color="error">
            {t('myStall.stock.problem', { title: fileName, cause: errorText(error) })}
          </Text>
        )}
        <Button title={t('myStall.stock.chooseFile')} loading={isReading} onPress={() => choose().catch(toastError)} />
      </Foot>
    </>
  );
};

export default FromFile;
