import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countryPack } from '../../../../../domain/countries.js';
import { ORDER_LIMITS } from '../../../../../domain/limits/orders.js';
import { itemsTotal } from '../../../../../domain/orders/totals.js';
import Button from '../../../components/Button';
import Chips from '../../../components/Chips';
import EmptyState from '../../../components/EmptyState';
import Field from '../../../components/Field';
import FormField from '../../../components/FormField';
import Amount from '../Amount';
import Refusal from '../../../components/Refusal';
import Screen from '../../../components/Screen';
import { useGoBack } from '../../../components/use-go-back';
import { useLeaveGuard } from '../../../components/use-leave-guard';
import { useMakeOffer } from '../../../controllers/offers';
import { useMe } from '../../../repository/session';
import OfferLine from './OfferLine';
import ProductPicker from './ProductPicker';
import { useOfferForm } from './use-offer-form';

const LIFETIMES = { hour: 1, day: ORDER_LIMITS.offerHours, week: ORDER_LIMITS.maxOfferHours };

const OfferForm = ({ stall, firstLines, buyerId, replacesId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const side = [undefined, useMe().id].includes(buyerId) ? 'buyer' : 'seller';
  const make = useMakeOffer();
  const [isPicking, setPicking] = useState(firstLines.length === 0);

  const onSuccess = ({ conversationId }) => {
    allowLeaving();
    // With a buyer named, it was opened from their chat.
    if (buyerId) goBack();
    else navigation.replace('Conversation', { id: conversationId });
  };
  const { form, items, add, remove } = useOfferForm(stall, firstLines, (offer) =>
    make.mutate({ ...offer, buyerId, replacesId }, { onSuccess }),
  );
  const allowLeaving = useLeaveGuard(form.dirty);
  const addButton = { title: t('offers.addProduct'), icon: 'add', onPress: () => setPicking(true) };

  const footer = (
    <>
      <Refusal error={make.error} />
      <Amount isTotal label={t('orders.total')} minor={itemsTotal(items)} currency={stall.currency} />
      <Button title={t(`offers.send.${side}`)} loading={make.isPending} onPress={form.submitForm} />
    </>
  );

  return (
    <Screen
      scroll
      title={t(`offers.make.${side}`)}
      subtitle={side === 'buyer' && stall.name}
      footer={items.length > 0 && footer}
    >
      {items.length === 0 ? (
        <EmptyState icon="pricetags-outline" message={t('offers.empty')} action={addButton} />
      ) : (
        <>
          {items.map((item, index) => (
            <OfferLine
              key={item.productId}
              {...{ form, item, index, stall }}
              symbol={countryPack(stall.country).symbol}
              onRemove={() => remove(item.productId)}
            />
          ))}
          {items.length < ORDER_LIMITS.linesPerOrder && (
            <View className="flex-row">
              <Button small variant="tint" {...addButton} />
            </View>
          )}
          <Field label={t('offers.lasts')}>
            <Chips
              wrap
              options={Object.entries(LIFETIMES).map(([name, value]) => ({
                value,
                label: t(`offers.lifetimes.${name}`),
              }))}
              value={form.values.hours}
              onChange={(hours) => form.setFieldValue('hours', hours)}
            />
          </Field>
          <FormField
            form={form}
            name="note"
            label={t('offers.note')}
            hint={t(`offers.hint.${side}`)}
            maxLength={ORDER_LIMITS.noteLength}
          />
        </>
      )}
      {isPicking && (
        <ProductPicker
          stall={stall}
          chosenIds={items.map(({ productId }) => productId)}
          onAdd={add}
          onRemove={remove}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
};

export default OfferForm;
