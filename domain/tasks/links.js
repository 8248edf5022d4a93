import { chatLink } from '../chat/messages.js';

export const taskLink = ({ conversationId, id }) => `${chatLink(conversationId)}/tasks/${id}`;

export const roundLink = ({ conversationId, id }) => `${chatLink(conversationId)}/rounds/${id}`;
