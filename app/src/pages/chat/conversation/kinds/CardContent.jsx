import { View } from 'react-native';
import { CARDS } from '../extensions';

const CardContent = ({ message, isOwn }) => {
  const Card = CARDS[message.card.type];
  return (
    <View className="w-[248px] max-w-full overflow-hidden rounded-card bg-surface">
      <Card data={message.card.data} message={message} isOwn={isOwn} />
    </View>
  );
};

export default CardContent;
