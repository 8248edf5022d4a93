import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import smpp from 'smpp';
import { SMTPServer } from 'smtp-server';

/** Keeps what a link received. `failNext` takes `refuse` or `drop`. */
function createTray() {
  const received = [];
  const faults = [];
  return { received, faults, controls: { take: () => received.splice(0), failNext: (fault) => faults.push(fault) } };
}

/** A real SMTP server on loopback. */
export async function startMailServer() {
  const { received, faults, controls } = createTray();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const text = await readText(stream);
      const fault = faults.shift();
      if (fault === 'drop') return server.connections.forEach((connection) => connection.close());
      if (fault) return done(Object.assign(new Error('No such mailbox'), { responseCode: 550 }));
      received.push({ to: envelope.rcptTo.map(({ address }) => address), text });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    ...controls,
    env: { SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`, MAIL_FROM: 'codes@example.com' },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

/** A real SMPP server on loopback. */
export async function startSmsCentre() {
  const { received, faults, controls } = createTray();
  const server = smpp.createServer((session) => {
    session.on('error', () => {});
    session.on('bind_transmitter', (pdu) =>
      session.send(pdu.response({ command_status: pdu.password === 'p@ss' ? 0 : smpp.ESME_RINVPASWD })),
    );
    session.on('submit_sm', (pdu) => {
      const fault = faults.shift();
      if (fault === 'drop') return session.destroy();
      if (!fault) received.push({ to: pdu.destination_addr, from: pdu.source_addr, text: pdu.short_message.message });
      session.send(pdu.response({ command_status: fault ? smpp.ESME_RTHROTTLED : 0 }));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    ...controls,
    env: { SMPP_URL: `smpp://market:p%40ss@127.0.0.1:${server.address().port}`, SMS_FROM: 'Market' },
    stop: () => once(server.close(), 'close'),
  };
}
