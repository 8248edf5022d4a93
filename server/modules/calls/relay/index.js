import { defineHandIn } from '../../../core/hand-ins.js';
import { issueCredentials } from './credentials.js';
import { startEmbeddedRelay } from './embedded.js';

const relays = defineHandIn();

/** `{ admit(holder), revoke(holder), close() }`, where a holder is `{ callId, userId }`; nothing if there is no relay. */
export const relayOf = (ctx) => relays.get(ctx, 'relay');

/** coturn cannot be told that someone has left. Their credentials and allocations run out instead. */
const coturn = ({ urls, secret }) => ({
  admit: (holder) => ({ urls, ...issueCredentials(secret, holder) }),
  revoke() {},
  close() {},
});

async function chooseRelay({ config, log }) {
  if (config.relay.urls) return coturn(config.relay);
  if (!config.redisUrl)
    return startEmbeddedRelay({ ...config.relay, address: config.host, isDemo: config.isDemo }, log);
  log.warn('Calls are off: several nodes must share one relay. Set TURN_URLS and TURN_SECRET.');
}

export async function openRelay(ctx) {
  relays.add(ctx, 'relay', await chooseRelay(ctx));
  return relayOf(ctx);
}
