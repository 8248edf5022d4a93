import { randomUUID } from 'node:crypto';
import { Socket, wire } from 'turn-server';

/** One of `user`'s devices, speaking `call.signal`. `ask` gives the reply, and throws a refusal as the API client does. */
export async function callDevice(user) {
  const socket = await user.connect();
  const seat = randomUUID();
  const reports = () => socket.all('call.signal', { action: 'report' }).map(({ report }) => report);

  async function ask(action, fields) {
    const id = randomUUID();
    socket.send({ type: 'call.signal', id, action, seat, ...fields });
    const { error, ...reply } = await socket.next('call.signal', { id });
    if (error) throw Object.assign(new Error(error.code), error, { body: { error } });
    return reply;
  }

  return {
    socket,
    seat,
    ask,
    reports,
    start: (chat, fields) => ask('start', { callId: randomUUID(), conversationId: chat.id, ...fields }),
    async hears(matches) {
      for (;;) {
        const { report } = await socket.next('call.signal', { action: 'report' });
        if (matches(report)) return report;
      }
    },
  };
}

/** A TURN client of the embedded relay on loopback. `permit` and `bind` resolve to an error's code, or to nothing. */
export async function turnClient({ port, username, credential }) {
  const client = new Socket({ server: '127.0.0.1', port, username, password: credential, authMech: 'long-term' });
  const received = [];
  client.on('error', () => {});
  client.on('data', (peer, data) => received.push(Buffer.from(data).toString()));
  await new Promise((resolve) => client.connect(resolve));

  const request = (send) =>
    new Promise((resolve) => {
      const finish = (answer, error) => {
        client.off('success', finish);
        client.off('error_response', finish);
        resolve({ answer, code: error?.code });
      };
      client.on('success', finish);
      client.on('error_response', finish);
      send();
    });

  const { answer, code } = await request(() => client.allocate({}));
  return {
    refusal: code,
    address: answer.getAttribute(wire.ATTR.XOR_RELAYED_ADDRESS),
    received,
    permit: async (peer) => (await request(() => client.createPermission([peer]))).code,
    bind: async (peer) => (await request(() => client.channelBind(0x4001, peer))).code,
    send: (peer, text) => client.send(peer, Buffer.from(text)),
    close: client.close,
  };
}
