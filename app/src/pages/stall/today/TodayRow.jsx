import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { MARKET_LIMITS } from '../../../../../domain/limits/market.js';
import { packLabel } from '../../../../../domain/product-words.js';
import { isAvailable, isLowOnStock, isPromoted } from '../../../../../domain/products.js';
import Button from '../../../components/Button';
import Stepper from '../../../components/Stepper';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { changeProduct, stepStock } from '../../../controllers/stall-edits';
import { errorText } from '../../../helpers/i18n';
import { toastError } from '../../../helpers/toast';
import PriceBox from '../PriceBox';
import Thumb from '../Thumb';
import { useTypedPrice } from './use-typed-price';

const tagOf = (product, t) => {
  if (!isAvailable(product)) return { tone: 'error', label: t('myStall.soldOut') };
  if (isLowOnStock(product)) return { tone: 'warning', label: t('myStall.low') };
  return isPromoted(product, new Date()) && { tone: 'tint', label: t('myStall.promoted') };
};

const TodayRow = ({ product, country, onEdit, onCount }) => {
  const { t } = useTranslation();
  const { id, title, stock } = product;
  const { box, refusal } = useTypedPrice(product, country);
  const [isOnSale, pack, tag] = [isAvailable(product), packLabel(product, t), tagOf(product, t)];
  // With none left, putting it back on sale means saying how many have come in.
  const toggle = () => (stock === 0 ? onCount(product) : changeProduct(id, { isSoldOut: isOnSale }).catch(toastError));

  return (
    <View className="gap-2 border-b border-hairline px-4 py-3">
      <View className="flex-row items-center gap-2">
        <Touchable
          label={t('myStall.row.edit', { title })}
          onPress={() => onEdit(id)}
          className="flex-1 flex-row items-center gap-3"
        >
          <Thumb product={product} />
          <View className="flex-1">
            <Text variant="title" bold color={isOnSale ? 'heading' : 'secondary'} numberOfLines={2}>
              {title}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              {Boolean(pack) && <Text color="secondary">{pack}</Text>}
              {tag && <Tag {...tag} />}
            </View>
          </View>
        </Touchable>
        <Touchable
          role="switch"
          label={t('myStall.row.onSale', { title })}
          aria-checked={isOnSale}
          onPress={toggle}
          className="min-h-11 min-w-11 items-end justify-center"
        >
          <View aria-hidden pointerEvents="none">
            <Switch value={isOnSale} />
          </View>
        </Touchable>
      </View>
      <View className="ms-[60px] flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <PriceBox
          label={t('myStall.row.price', { title })}
          country={country}
          invalid={Boolean(refusal)}
          enterKeyHint="done"
          className="flex-1"
          {...box}
        />
        {stock === null ? (
          <Button
            small
            variant="quiet"
            title={t('myStall.count.start')}
            label={t('myStall.row.count', { title })}
            onPress={() => onCount(product)}
            className="min-w-[116px]"
          />
        ) : (
          <Stepper
            label={title}
            value={stock}
            min={0}
            max={MARKET_LIMITS.stock}
            onChange={(next) => stepStock(id, next - stock).catch(toastError)}
          />
        )}
      </View>
      {refusal && (
        <Text role="alert" color="error" className="ms-[60px]">
          {errorText(refusal)}
        </Text>
      )}
    </View>
  );
};

export default memo(TodayRow);
