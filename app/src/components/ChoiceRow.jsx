import Icon from './Icon';
import Row from './Row';

/** A Row that is one choice of several, or one of `many` that can be ticked. */
const ChoiceRow = ({ checked, many, ...row }) => {
  const ticked = many ? 'checkmark-circle' : 'radio-button-on';
  return (
    <Row
      role={many ? 'checkbox' : 'radio'}
      label={row.title}
      aria-checked={checked}
      end={<Icon name={checked ? ticked : 'ellipse-outline'} size={24} color={checked ? 'primary' : 'idle'} />}
      {...row}
    />
  );
};

export default ChoiceRow;
