import { useUnreadTotal } from '../../controllers/chat/hooks';
import ChatList from '../../pages/chat/list/ChatList';

export default [
  {
    name: 'Chats',
    path: '',
    component: ChatList,
    tab: { place: 1, icon: 'chatbubbles', label: 'tabs.chats', useBadge: useUnreadTotal },
  },
  {
    name: 'Conversation',
    path: 'chats/:id',
    preload: true,
    page: () => import('../../pages/chat/conversation/Conversation'),
  },
  { name: 'ChatInfo', path: 'chats/:id/info', page: () => import('../../pages/chat/info/ChatInfo') },
  { name: 'AddMembers', path: 'chats/:id/add', page: () => import('../../pages/chat/people/AddMembers') },
  { name: 'NewChat', path: 'chats/new', page: () => import('../../pages/chat/people/NewChat') },
  { name: 'NewGroup', path: 'chats/new-group', page: () => import('../../pages/chat/people/NewGroup') },
  { name: 'JoinGroup', path: 'join/:code', page: () => import('../../pages/chat/people/JoinGroup') },
  { name: 'BlockedPeople', path: 'blocked', page: () => import('../../pages/chat/people/BlockedPeople') },
];
