import { useTranslation } from 'react-i18next';
import { charactersLeft } from '../../../../domain/feed.js';
import Text from '../Text';

const CharactersLeft = ({ text }) => {
  const { t } = useTranslation();
  const left = charactersLeft(text);
  return (
    <Text variant="meta" bold={left < 0} color={left < 0 ? 'error' : 'secondary'}>
      {t(left < 0 ? 'posting.over' : 'posting.left', { count: Math.abs(left) })}
    </Text>
  );
};

export default CharactersLeft;
