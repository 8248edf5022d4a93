export const NOTIFICATION_MODULES = ['chat', 'market', 'services', 'communities', 'farms', 'feed', 'fireplace'];
