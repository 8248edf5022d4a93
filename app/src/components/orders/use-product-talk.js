import { useNavigation } from '@react-navigation/native';
import { useOpenChat } from '../use-open-chat';

/** The ways from a stall or a product into a conversation with its seller. */
export const useProductTalk = () => {
  const navigation = useNavigation();
  const { openChat, isOpening } = useOpenChat();
  return {
    busy: isOpening,
    messageSeller: ({ stall, product }) => openChat(stall.ownerId, product && { card: 'product', cardId: product.id }),
    nameAPrice: ({ stall, product }) => navigation.navigate('MakeOffer', { stallId: stall.id, productId: product.id }),
  };
};
