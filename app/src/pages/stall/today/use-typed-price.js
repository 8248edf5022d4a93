import { useEffect, useState } from 'react';
import { useLatest } from '../../../components/use-latest';
import { changeProduct } from '../../../controllers/stall-edits';
import { toastError } from '../../../helpers/toast';
import { readPrice, writePrice } from '../rules';

/** A price that is saved when she leaves its box, so that buyers never see the 1 of a half-typed 150. */
export const useTypedPrice = (product, country) => {
  const [typed, setTyped] = useState(null);
  const [refusal, setRefusal] = useState(null);

  const save = useLatest(() => {
    if (typed === null) return;
    const { minor, ...refused } = readPrice(typed, { country });
    if (refused.error) return setRefusal(refused);
    if (minor !== product.priceMinor) changeProduct(product.id, { priceMinor: minor }).catch(toastError);
    setTyped(null);
  });
  // Going back, or scrolling far, removes the box without a blur.
  useEffect(() => () => void save(), [save]);

  const onChangeText = (text) => {
    setTyped(text);
    setRefusal(null);
  };
  return { refusal, box: { value: typed ?? writePrice(product.priceMinor, product), onChangeText, onBlur: save } };
};
