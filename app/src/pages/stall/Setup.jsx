import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { openStall, saveSetupDraft, saveSetupPhoto } from '../../controllers/stall-edits';
import { toastError } from '../../helpers/toast';
import { useStallDrafts } from '../../repository/my-stall';
import { useMe } from '../../repository/session';
import Cover from './Cover';
import { STALL_RULES, stallFieldsOf } from './rules';
import StallFields from './StallFields';

const RULES = object(STALL_RULES);
const LONGEST_FIRST_NAME = 30;

const Setup = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const draft = useStallDrafts(({ setup }) => setup);

  // The suggested name follows the category until she types her own.
  const valuesOf = ({ name, category = 'grocer', pin = null }) => {
    const firstName = me.name.trim().split(/\s+/)[0].slice(0, LONGEST_FIRST_NAME);
    return { name: name ?? t(`myStall.suggested.${category}`, { name: firstName }), category, pin };
  };

  const form = useFormik({
    initialValues: valuesOf({ ...draft }),
    validationSchema: RULES,
    onSubmit: (values) =>
      openStall(stallFieldsOf(values)).then(
        () => values.category === 'grocer' && navigation.navigate('StockStall'),
        toastError,
      ),
  });

  const change = (changes) => {
    saveSetupDraft(changes);
    form.setValues(valuesOf({ ...draft, ...changes }));
  };

  return (
    <Screen
      scroll
      title={t('myStall.open')}
      footer={<Button title={t('myStall.setup.publish')} loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Cover photoUrl={draft?.photoUrl} category={form.values.category} onChange={saveSetupPhoto} />
      <StallFields form={form} country={me.country} onChange={change} />
    </Screen>
  );
};

export default Setup;
