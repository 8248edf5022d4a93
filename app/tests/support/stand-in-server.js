// Takes the place of the network under the app's real client and socket. Import it before anything from src/.
import FormData from 'react-native/Libraries/Network/FormData';

// axios takes note of this class as it loads.
globalThis.FormData = FormData;
const axios = require('axios');

const links = new Set();

export const server = {
  isUp: true,
  /** Every HTTP request that arrived, as `{method, url, body, token}`. */
  requests: [],
  /** `'POST /media': (request) => body`. Throw `{status, code}` to refuse. Other routes answer `{}`. */
  routes: {},
  /** `'notification.sync': (frame) => answer` */
  frames: {},
  push: (frame) => links.forEach((link) => link.onmessage({ data: JSON.stringify(frame) })),
  dropSockets: (code = 1006) => [...links].forEach((link) => links.delete(link) && link.onclose({ code })),
};

axios.defaults.adapter = async (config) => {
  if (!server.isUp) throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
  const request = {
    method: config.method.toUpperCase(),
    url: config.url,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.replace('Bearer ', ''),
  };
  server.requests.push(request);
  const answer = (status, data, type = 'application/json') => ({
    status,
    data,
    config,
    headers: { 'content-type': type },
  });
  try {
    const body = (await server.routes[`${request.method} ${request.url}`]?.(request)) ?? {};
    return body.bytes ? answer(200, body.bytes, body.type) : answer(200, JSON.stringify(body));
  } catch ({ status, code }) {
    return answer(status, JSON.stringify({ error: { code } }));
  }
};

const BUILT_IN = { auth: () => ({ type: 'ready' }), ping: () => ({ type: 'pong' }) };

globalThis.WebSocket = class {
  constructor() {
    setTimeout(() => (server.isUp ? links.add(this) && this.onopen() : this.onclose({ code: 1006 })));
  }

  send(text) {
    const frame = JSON.parse(text);
    const answer = (server.frames[frame.type] ?? BUILT_IN[frame.type])?.(frame);
    if (answer) setTimeout(() => this.onmessage({ data: JSON.stringify(answer) }));
  }

  close() {
    links.delete(this);
  }
};
