import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { matchProducts } from '../../../../../domain/products.js';
import { starterList } from '../../../../../domain/starter.js';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { savePriceList } from '../../../controllers/stall-edits';
import { errorText } from '../../../helpers/i18n';
import { toast, toastError } from '../../../helpers/toast';
import { useStallDrafts } from '../../../repository/my-stall';
import { readPrice } from '../rules';
import Foot from './Foot';
import StarterGood from './StarterGood';

const setPrice = (key, text) => useStallDrafts.setState(({ prices }) => ({ prices: { ...prices, [key]: text } }));

const Starter = ({ stall, products, onDone }) => {
  const { t, i18n } = useTranslation();
  const prices = useStallDrafts((drafts) => drafts.prices);
  const inputs = useRef([]);
  const [isSaving, setSaving] = useState(false);
  // "1," is on its way to being a price, so the box being typed in is not judged yet.
  const [typingIn, setTypingIn] = useState(null);

  const goods = useMemo(() => {
    const listed = starterList(stall.country, i18n.language);
    const matches = matchProducts(listed, products);
    return listed.map((good, index) => ({ ...good, match: matches[index] }));
  }, [stall.country, i18n.language, products]);

  const typed = goods
    .filter(({ key }) => prices[key]?.trim())
    .map((good) => ({ ...good, ...readPrice(prices[good.key], stall) }));
  const priced = typed.filter(({ error }) => !error);
  const unread = typed.filter(({ error }) => error);
  const flagged = unread.filter(({ key }) => key !== typingIn);

  const register = useCallback((index, input) => void (inputs.current[index] = input), []);
  const focus = useCallback((index) => inputs.current[index]?.focus(), []);
  const change = useCallback((key, text) => {
    setTypingIn(key);
    setPrice(key, text);
  }, []);

  const save = async () => {
    setSaving(true);
    setTypingIn(null);
    try {
      await savePriceList(
        priced.map(({ title, unit, minor, match }) => ({ product: { title, unit, priceMinor: minor }, match })),
      );
      useStallDrafts.setState({ prices: Object.fromEntries(unread.map(({ key }) => [key, prices[key]])) });
      toast(t('myStall.stock.saved', { count: priced.length }));
      if (!unread.length) return onDone();
    } catch (error) {
      toastError(error);
    }
    setSaving(false);
  };

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-3 pb-3">
        <Text color="secondary" className="px-1 py-3">
          {t('myStall.stock.starterHint')}
        </Text>
        <View className="flex-row flex-wrap">
          {goods.map((good, index) => (
            <StarterGood
              key={good.key}
              good={good}
              index={index}
              stall={stall}
              typed={prices[good.key] ?? ''}
              isPriced={priced.some(({ key }) => key === good.key)}
              invalid={flagged.some(({ key }) => key === good.key)}
              register={register}
              focus={focus}
              onChange={change}
              onLeave={setTypingIn}
            />
          ))}
        </View>
      </ScrollView>
      <Foot>
        {flagged.length > 0 && (
          <Text role="alert" color="error">
            {t('myStall.stock.problem', { title: flagged[0].title, cause: errorText(flagged[0]) })}
          </Text>
        )}
        {priced.length > 0 ? (
          <Button title={t('myStall.stock.save', { count: priced.length })} loading={isSaving} onPress={save} />
        ) : (
          <Button variant="quiet" title={t('myStall.stock.later')} onPress={onDone} />
        )}
      </Foot>
    </>
  );
};

export default Starter;
