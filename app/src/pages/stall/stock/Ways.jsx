import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import TextTabs from '../../../components/TextTabs';
import { offerNotifications } from '../../../controllers/alert-permission';
import FromFile from './FromFile';
import Paste from './Paste';
import Review from './Review';
import Starter from './Starter';

const WAYS = { starter: Starter, paste: Paste, file: FromFile };
const SELL_GROCERIES = ['grocer', 'food', 'other'];

/** The three ways to stock a stall. The last two end in `onRead({entries, onSaved?})`, and share one review. */
const Ways = ({ stall, products, isLive }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ways = Object.keys(WAYS).filter((way) => way !== 'starter' || SELL_GROCERIES.includes(stall.category));
  const [way, setWay] = useState(ways[0]);
  const [read, setRead] = useState(null);

  const finish = () => {
    navigation.popTo('MyStall');
    offerNotifications();
  };

  if (read) return <Review {...read} stall={stall} products={products} onBack={() => setRead(null)} onDone={finish} />;
  const Way = WAYS[way];
  return (
    <Screen title={t('myStall.stock.title')} subtitle={t(isLive ? 'myStall.stock.live' : 'myStall.stock.notLive')}>
      <TextTabs
        tabs={ways.map((value) => ({ value, label: t(`myStall.stock.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      <Way stall={stall} products={products} onRead={setRead} onDone={finish} />
    </Screen>
  );
};

export default Ways;
