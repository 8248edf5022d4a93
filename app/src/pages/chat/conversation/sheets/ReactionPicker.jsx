import { useTranslation } from 'react-i18next';
import Picker from '../../../../components/picker/Picker';
import Sheet from '../../../../components/Sheet';
import { useMe } from '../../../../repository/session';

const ReactionPicker = ({ onChoose, onClose }) => {
  const { t } = useTranslation();
  const choose = (emoji) => {
    onClose();
    onChoose(emoji);
  };
  return (
    <Sheet flush title={t('chat.react')} onClose={onClose}>
      <Picker country={useMe()?.country} onEmoji={choose} />
    </Sheet>
  );
};

export default ReactionPicker;
