import { useFormik } from 'formik';
import { mixed, object, string } from 'yup';
import { isBeyondRadius } from '../../../../../domain/orders/totals.js';
import { useCheckoutHabits } from '../../../controllers/checkout';

export const NEW_ADDRESS = { addressId: null, address: '', landmark: '', pin: null };

export const fieldsOfAddress = ({ id, address, landmark, pin }) => ({ addressId: id, address, landmark, pin });

export const fulfilmentsOf = (stall) =>
  [stall.offersPickup && 'pickup', stall.offersDelivery && 'delivery'].filter(Boolean);

const oneOf = (choices, wanted) => (choices.includes(wanted) ? wanted : choices[0]);

const deliveryRules = (stall) =>
  object({
    address: string().trim().required('errors.address_needed'),
    pin: mixed()
      .nullable()
      .test('radius', 'errors.beyond_radius', (pin) => !isBeyondRadius(stall, pin)),
  });

/** Starts from the buyer's last choices, as far as this stall offers them. */
export const useCheckoutForm = (stall, [lastAddress], onSubmit) => {
  const habits = useCheckoutHabits();
  const offered = (values) => ({
    ...values,
    fulfilment: oneOf(fulfilmentsOf(stall), values.fulfilment),
    paymentMethod: oneOf(stall.paymentMethods, values.paymentMethod),
  });
  const form = useFormik({
    initialValues: {
      ...habits,
      ...(lastAddress ? fieldsOfAddress(lastAddress) : NEW_ADDRESS),
      saveAddress: true,
      note: '',
    },
    validationSchema: () => (offered(form.values).fulfilment === 'delivery' ? deliveryRules(stall) : object()),
    onSubmit: async (values) => onSubmit(offered(values)),
  });
  return { ...form, values: offered(form.values) };
};
