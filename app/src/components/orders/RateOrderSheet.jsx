import RateSheet from '../ratings/RateSheet';

const RateOrderSheet = ({ order, ...sheet }) => (
  <RateSheet
    sourceId={order.id}
    name={order.stall.name}
    products={order.items.filter(({ qty }) => qty > 0)}
    {...sheet}
  />
);

export default RateOrderSheet;
