import { followAccounts } from '../accounts/lifecycle.js';
import { allowMediaReaders } from '../media/access.js';
import { registerTarget } from '../moderation/targets.js';
import { registerAlertKinds } from '../notifications/kinds.js';
import { deleteChatData, exportChatData } from './account-data.js';
import { mayReadChatMedia } from './chat-media.js';
import { addMessageRoutes } from './message-routes.js';
import { reportedMessages } from './reports.js';
import { addConversationRoutes } from './routes.js';
import { addFrameHandlers } from './socket.js';

export default function chat(app, ctx) {
  allowMediaReaders(ctx, 'chat', mayReadChatMedia);
  followAccounts(ctx, 'chat', { deleted: deleteChatData, exported: exportChatData });
  registerAlertKinds(ctx, 'chat', ['message', 'group_message']);
  registerTarget(ctx, 'message', reportedMessages);
  addConversationRoutes(app, ctx);
  addMessageRoutes(app, ctx);
  addFrameHandlers(ctx);
}
