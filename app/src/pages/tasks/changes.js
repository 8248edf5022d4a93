import { t } from '../../helpers/i18n';
import { toast, toastError } from '../../helpers/toast';

/** The values that differ from those that the form started with. */
export const changedValues = (values, initial) =>
  Object.fromEntries(Object.entries(values).filter(([field, value]) => value !== initial[field]));

/** Deletes at once through `setDeleted(record, isDeleted)`, and offers to undo it. */
export const deleteWithUndo = (setDeleted, record, message) => {
  const undo = { label: t('common.undo'), onPress: () => setDeleted(record, false).catch(toastError) };
  return setDeleted(record, true).then(() => toast(message, { action: undo }), toastError);
};
