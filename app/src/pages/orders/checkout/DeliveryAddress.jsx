import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ORDER_LIMITS } from '../../../../../domain/limits/orders.js';
import { PLACE_LIMITS } from '../../../../../domain/limits/places.js';
import { isBeyondRadius } from '../../../../../domain/orders/totals.js';
import Button from '../../../components/Button';
import ChoiceRow from '../../../components/ChoiceRow';
import FormField from '../../../components/FormField';
import IconButton from '../../../components/IconButton';
import LocationField from '../../../components/map/LocationField';
import SwitchRow from '../../../components/SwitchRow';
import { useForgetAddress } from '../../../controllers/checkout';
import { toastError } from '../../../helpers/toast';
import { fieldsOfAddress, NEW_ADDRESS } from './use-checkout-form';

const DeliveryAddress = ({ form, stall, addresses }) => {
  const { t } = useTranslation();
  const forget = useForgetAddress();
  const { addressId, pin, saveAddress } = form.values;
  const choose = (fields) => form.setValues({ ...form.values, ...fields });
  const tooFar = (point) => isBeyondRadius(stall, point) && t('errors.beyond_radius', { km: stall.deliveryRadiusKm });

  const remove = (id) => {
    if (id === addressId) choose(NEW_ADDRESS);
    forget.mutate(id, { onError: toastError });
  };

  return (
    <>
      {addresses.length > 0 && (
        <View role="radiogroup" className="-mx-4">
          {addresses.map((saved) => (
            <View key={saved.id} className="flex-row items-center ps-1">
              <IconButton
                icon="trash-outline"
                size={20}
                color="secondary"
                label={t('checkout.forget', saved)}
                onPress={() => remove(saved.id)}
              />
              <ChoiceRow
                title={saved.address}
                subtitle={tooFar(saved.pin) || saved.landmark}
                checked={saved.id === addressId}
                className="-ms-3.5 flex-1"
                onPress={() => choose(fieldsOfAddress(saved))}
              />
            </View>
          ))}
          <ChoiceRow
            icon="add"
            title={t('checkout.newAddress')}
            checked={!addressId}
            onPress={() => addressId && choose(NEW_ADDRESS)}
          />
        </View>
      )}
      {!addressId && (
        <>
          <FormField
            form={form}
            name="address"
            label={t('checkout.address')}
            placeholder={t('checkout.addressExample')}
            hint={t('checkout.addressHint')}
            autoComplete="street-address"
            maxLength={ORDER_LIMITS.addressLength}
          />
          <FormField
            form={form}
            name="landmark"
            label={t('map.landmark')}
            placeholder={t('map.landmarkExample')}
            maxLength={PLACE_LIMITS.landmarkLength}
          />
          <LocationField
            label={t('checkout.pin')}
            country={stall.country}
            value={pin}
            error={tooFar(pin)}
            onChange={({ lat, lng }) => form.setFieldValue('pin', { lat, lng })}
          />
          {pin && (
            <Button
              small
              variant="text"
              title={t('checkout.removePin')}
              className="-my-3 -ms-4 self-start"
              onPress={() => form.setFieldValue('pin', null)}
            />
          )}
          <SwitchRow
            title={t('checkout.saveAddress')}
            value={saveAddress}
            className="-mx-4 -my-2"
            onChange={(value) => form.setFieldValue('saveAddress', value)}
          />
        </>
      )}
    </>
  );
};

export default DeliveryAddress;
