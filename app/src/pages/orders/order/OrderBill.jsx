import Amount from '../Amount';
import Bill from '../Bill';
import { paymentFacts } from './receipt-text';

const OrderBill = ({ order }) => (
  <Bill {...order}>
    {paymentFacts(order).map(([label, text]) => (
      <Amount key={label} label={label} text={text} />
    ))}
  </Bill>
);

export default OrderBill;
