export const NOTIFICATION_MODULES = ['chat', 'market', 'services', 'communities', 'farms', 'feed', 'fireplace'];

/** Every module has this kind, with no switch of its own. */
export const TEST_KIND = 'test';

/** The kinds that each exception to quiet hours lets through. */
export const QUIET_HOURS_EXCEPTIONS = {
  allowOrders: ['market.new_order', 'market.order_update'],
  allowCalls: ['chat.call'],
};
