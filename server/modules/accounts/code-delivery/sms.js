import smpp from 'smpp';
import { StartupError } from '../../../core/startup-error.js';

const WAIT_MS = 8000;
const KEEP_ALIVE_MS = 30_000;
const INTERNATIONAL = { ton: 1, npi: 1 };
const ALPHANUMERIC = { ton: 5, npi: 0 };

const failure = (code, responseCode) => Object.assign(new Error(code), { code, responseCode });

/** Sends one command and waits for its answer, or for the link to drop. */
function ask(session, command, fields) {
  return new Promise((resolve, reject) => {
    const settle = (error) => {
      clearTimeout(timer);
      session.off('close', onClose);
      return error ? reject(error) : resolve();
    };
    const onClose = () => settle(failure('SMPP_LINK_DROPPED'));
    // A link that has stopped answering is dead, even if its socket is not.
    const timer = setTimeout(() => session.destroy(), WAIT_MS);
    session.once('close', onClose);
    const onAnswer = ({ command_status: status }) => settle(status ? failure('SMPP_REFUSED', status) : undefined);
    if (!session[command](fields, onAnswer)) onClose();
  });
}

/** Sends texts over one SMPP 3.4 link, which is bound when first needed and again after it drops. */
export function createTexter({ url, from }, log) {
  if (!from) throw new StartupError('SMPP_URL needs SMS_FROM, the name or number that codes come from.');
  const { protocol, hostname, port, username, password } = new URL(url);
  const source = /^\+?\d+$/.test(from) ? INTERNATIONAL : ALPHANUMERIC;
  let link;

  function openLink() {
    const session = smpp.connect({
      host: hostname,
      port: Number(port) || undefined,
      tls: protocol === 'ssmpp:',
      rejectUnauthorized: true,
      auto_enquire_link_period: KEEP_ALIVE_MS,
    });
    session.setMaxListeners(0);
    session.on('error', (error) => {
      log.warn({ cause: error.code }, 'The SMPP link failed');
      session.destroy();
    });
    session.on('close', () => link?.session === session && (link = undefined));
    for (const request of ['enquire_link', 'unbind']) session.on(request, (pdu) => session.send(pdu.response()));
    session.on('unbind', () => session.close());

    const credentials = { system_id: decodeURIComponent(username), password: decodeURIComponent(password) };
    const bound = ask(session, 'bind_transmitter', { ...credentials, interface_version: 0x34 });
    bound.catch(() => session.destroy());
    return { session, bound };
  }

  return {
    async send(phone, { text }) {
      const { session, bound } = (link ??= openLink());
      await bound;
      await ask(session, 'submit_sm', {
        source_addr: from.replace('+', ''),
        source_addr_ton: source.ton,
        source_addr_npi: source.npi,
        destination_addr: phone.replace('+', ''),
        dest_addr_ton: INTERNATIONAL.ton,
        dest_addr_npi: INTERNATIONAL.npi,
        // Links disagree on every 8-bit alphabet, but not on UCS-2. A sign-in text fits its 70 characters.
        data_coding: /^[A-Za-z0-9 .,:!'-]*$/.test(text) ? smpp.ENCODING.SMSC_DEFAULT : smpp.ENCODING.UCS2,
        short_message: text,
      });
    },
    close: () => link?.session.destroy(),
  };
}
