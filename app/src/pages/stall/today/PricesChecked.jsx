import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { arePricesCheckedToday } from '../../../../../domain/opening-hours.js';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { markPricesChecked } from '../../../controllers/stall-edits';
import { toastError } from '../../../helpers/toast';

const PricesChecked = ({ stall }) => {
  const { t } = useTranslation();
  const isChecked = arePricesCheckedToday(stall, new Date());
  const confirm = () => markPricesChecked().catch(toastError);
  return (
    <View className="mt-2 min-h-11 flex-row items-center gap-2 px-4">
      <Icon
        name={isChecked ? 'checkmark-circle' : 'pricetags-outline'}
        size={20}
        color={isChecked ? 'success' : 'secondary'}
      />
      <Text bold color={isChecked ? 'success' : 'heading'} className="flex-1">
        {t(isChecked ? 'stallPage.checkedToday' : 'myStall.pricesRight')}
      </Text>
      {!isChecked && <Button small variant="tint" title={t('myStall.confirmPrices')} onPress={confirm} />}
    </View>
  );
};

export default PricesChecked;
