import nodemailer from 'nodemailer';
import { StartupError } from '../../../core/startup-error.js';

const WAIT_MS = 8000;

export function createMailer({ url, from }) {
  if (!from) throw new StartupError('SMTP_URL needs MAIL_FROM, the address that codes come from.');
  const transport = nodemailer.createTransport(
    { url, connectionTimeout: WAIT_MS, greetingTimeout: WAIT_MS, socketTimeout: WAIT_MS },
    { from },
  );
  return {
    send: (address, { subject, text }) => transport.sendMail({ to: { name: '', address }, subject, text }),
    close: () => transport.close(),
  };
}
