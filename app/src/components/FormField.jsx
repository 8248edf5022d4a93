import { getIn } from 'formik';
import { useTranslation } from 'react-i18next';
import { errorText } from '../helpers/i18n';
import TextField from './TextField';

/**
 * A TextField bound to `form`, which comes from `useFormik`. A rule's message is a string key, finished words, or a
 * refusal such as `{error, params}`. Errors wait for the first try at submitting, so the form never jumps under a thumb.
 */
const FormField = ({ form, name, ...props }) => {
  const { t, i18n } = useTranslation();
  const problem = form.submitCount > 0 && getIn(form.errors, name);
  const word = (message) => (i18n.exists(message) ? t(message) : message);
  return (
    <TextField
      value={getIn(form.values, name)}
      onChangeText={(text) => form.setFieldValue(name, text)}
      error={problem && (typeof problem === 'string' ? word(problem) : errorText(problem))}
      {...props}
    />
  );
};

export default FormField;
