export default [
  { name: 'MyTasks', path: 'tasks', page: () => import('../../pages/tasks/MyTasks') },
  { name: 'Task', path: 'chats/:id/tasks/:taskId', page: () => import('../../pages/tasks/Task') },
  {
    name: 'TaskFromMessage',
    path: 'chats/:id/messages/:messageId/task',
    page: () => import('../../pages/tasks/TaskFromMessage'),
  },
  { name: 'Round', path: 'chats/:id/rounds/:roundId', page: () => import('../../pages/tasks/rounds/Round') },
  {
    name: 'RoundForm',
    path: 'chats/:id/rounds/:roundId/edit',
    page: () => import('../../pages/tasks/rounds/RoundForm'),
  },
  { name: 'Notes', path: 'notes', page: () => import('../../pages/tasks/notes/Notes') },
  { name: 'Note', path: 'notes/:noteId', page: () => import('../../pages/tasks/notes/Note') },
].map((route) => ({ ...route, preload: true }));
