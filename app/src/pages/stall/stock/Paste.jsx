import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MARKET_LIMITS } from '../../../../../domain/limits/market.js';
import { readPriceList } from '../../../../../domain/price-list.js';
import { starterList } from '../../../../../domain/starter.js';
import Button from '../../../components/Button';
import TextField from '../../../components/TextField';
import { pasteText } from '../../../helpers/clipboard';
import { toast } from '../../../helpers/toast';
import { useStallDrafts } from '../../../repository/my-stall';
import Foot from './Foot';

const setPasted = (pasted) => useStallDrafts.setState({ pasted });

// The lines that could not be read stay in the box, for her to fix then or later.
const keepUnread = (unread) => setPasted(unread.map(({ text }) => text).join('\n'));

const Paste = ({ stall, onRead }) => {
  const { t, i18n } = useTranslation();
  const pasted = useStallDrafts((drafts) => drafts.pasted);
  const [first, second] = starterList(stall.country, i18n.language);

  const change = (text) => {
    const fits = text.length <= MARKET_LIMITS.pastedLength;
    if (fits) setPasted(text);
    else toast(t('myStall.stock.tooLong'), { failed: true });
    return fits;
  };
  const review = (text) =>
    onRead({ entries: readPriceList(text, { country: stall.country, language: i18n.language }), onSaved: keepUnread });
  const pasteAndReview = async () => {
    const text = await pasteText();
    if (!text.trim()) toast(t('myStall.stock.nothingCopied'));
    else if (change(text)) review(text);
  };

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="p-4">
        <TextField
          multiline
          label={t('myStall.stock.pasteLabel')}
          hint={t('myStall.stock.pasteHint')}
          placeholder={t('myStall.stock.pasteExample', { first: first.title, second: second.title })}
          autoCorrect={false}
          style={{ height: 260 }}
          value={pasted}
          onChangeText={change}
        />
      </ScrollView>
      <Foot>
        {pasted.trim() ? (
          <Button title={t('myStall.stock.review')} onPress={() => review(pasted)} />
        ) : (
          <Button icon="clipboard-outline" title={t('myStall.stock.pasteCopied')} onPress={pasteAndReview} />
        )}
      </Foot>
    </>
  );
};

export default Paste;
