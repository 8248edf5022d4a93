import { useTranslation } from 'react-i18next';
import { toastError } from '../helpers/toast';
import Button from './Button';
import { confirm } from './dialogs';
import IconButton from './IconButton';
import Refusal from './Refusal';
import Screen from './Screen';

/** The frame of a form that `save`s one thing. `removal`, once it exists, is `{label, message, run}`. */
const EditorScreen = ({ title, form, save, removal, children }) => {
  const { t } = useTranslation();
  const remove = async () => {
    const question = { title: removal.label, message: removal.message, action: t('common.remove'), destructive: true };
    if (await confirm(question)) await removal.run().catch(toastError);
  };
  return (
    <Screen
      scroll
      title={title}
      actions={removal && <IconButton icon="trash-outline" label={removal.label} onPress={remove} />}
      footer={
        <>
          <Refusal error={save.error} />
          <Button title={t('common.save')} loading={save.isPending} onPress={form.submitForm} />
        </>
      }
    >
      {children}
    </Screen>
  );
};

export default EditorScreen;
