import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { openDirectChat } from '../controllers/chat/actions';
import { toastError } from '../helpers/toast';

/** `openChat(userId, params)` shows the direct chat with someone, in this screen's place if `replace` is set. */
export const useOpenChat = ({ replace } = {}) => {
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({ mutationFn: (userId) => openDirectChat(userId), onError: toastError });
  const show = (params) =>
    replace
      ? navigation.dispatch(StackActions.replace('Conversation', params))
      : navigation.navigate('Conversation', params);
  const openChat = (userId, params) => isPending || mutate(userId, { onSuccess: ({ id }) => show({ id, ...params }) });
  return { openChat, isOpening: isPending };
};
