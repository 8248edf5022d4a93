import { useNavigation } from '@react-navigation/native';
import { chatLink } from '../../../../domain/chat/messages.js';
import { useOpenChatAbout } from '../../controllers/offers';
import { linkTo, openPath } from '../../helpers/links';
import { shareText } from '../../helpers/share';
import { toastError } from '../../helpers/toast';

/** The ways from a stall or a product into a conversation. */
export const useProductTalk = () => {
  const navigation = useNavigation();
  const open = useOpenChatAbout();
  const messagePerson = (userId, product) =>
    open.mutate({ userId, product }, { onSuccess: ({ id }) => openPath(chatLink(id)), onError: toastError });
  return {
    busy: open.isPending,
    messagePerson,
    messageSeller: ({ stall, product }) => messagePerson(stall.ownerId, product),
    nameAPrice: ({ stall, product }) => navigation.navigate('MakeOffer', { stallId: stall.id, productId: product.id }),
    shareProduct: (product) => shareText(linkTo(`/products/${product.id}`)),
  };
};
