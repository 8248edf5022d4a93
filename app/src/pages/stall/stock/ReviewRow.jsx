import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isToBeSaved } from '../../../../../domain/price-list-review.js';
import { packLabel } from '../../../../../domain/product-words.js';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { formatMoney } from '../../../helpers/format';
import { errorText } from '../../../helpers/i18n';
import Thumb from '../Thumb';

const ReviewRow = ({ entry, currency, onPress }) => {
  const { t } = useTranslation();
  const { state, line, text, product, match } = entry;

  if (!isToBeSaved(entry)) {
    const isUnread = state === 'unread';
    const cause = state === 'repeated' ? t('myStall.review.repeated') : errorText(entry);
    return (
      <Row
        start={<Icon name={isUnread ? 'alert-circle' : 'remove-circle-outline'} color={isUnread ? 'error' : 'idle'} />}
        title={product?.title ?? text.trim()}
        subtitle={t('myStall.review.line', { line, cause })}
        end={
          isUnread ? (
            <Text bold color="primary">
              {t('myStall.review.fix')}
            </Text>
          ) : undefined
        }
        onPress={() => onPress(entry)}
      />
    );
  }

  const stock = product.stock !== undefined && t('myStall.inStock', { count: product.stock });
  return (
    <Row
      start={<Thumb product={match ?? product} className="h-11 w-11" />}
      title={product.title}
      subtitle={[packLabel(product, t), stock].filter(Boolean).join(' · ')}
      end={
        <View className="items-end">
          <Text variant="title" bold color="primary">
            {formatMoney(product.priceMinor, currency)}
          </Text>
          {state === 'changed' && (
            <Text variant="meta">{t('myStall.review.was', { price: formatMoney(match.priceMinor, currency) })}</Text>
          )}
        </View>
      }
      onPress={() => onPress(entry)}
    />
  );
};

export default memo(ReviewRow);
