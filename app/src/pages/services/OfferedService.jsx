import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../components/Text';
import { joinFacts } from '../market/stall-facts';
import { priceOf } from './facts';

/** A service in full, with what can be done about it as children. */
const OfferedService = ({ service, className = 'border-b border-hairline p-4', children }) => {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={service.title} className={`gap-2 ${className}`}>
      <View>
        <Text variant="title" bold>
          {service.title}
        </Text>
        <Text color="secondary">{joinFacts(t(`services.categories.${service.category}`), service.area)}</Text>
      </View>
      {Boolean(service.description) && <Text>{service.description}</Text>}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="title" bold color="primary">
          {priceOf(service)}
        </Text>
        {children}
      </View>
    </View>
  );
};

export default OfferedService;
