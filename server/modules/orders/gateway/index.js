import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ORDER_LIMITS } from '../../../../domain/limits/orders.js';
import { defineHandIn } from '../../../core/hand-ins.js';
import { StartupError } from '../../../core/startup-error.js';

// The PaymentGateway interface is described in docs/payments.md, and checked by conformance.js.
const METHODS = ['charge', 'status', 'refund', 'verifyCallback'];
const STATUSES = ['approved', 'declined', 'pending', 'not_found'];

export const CALLBACK_PATH = '/payments/callback';

const gateways = defineHandIn();

export const useGateway = (ctx, gateway) => gateways.add(ctx, 'gateway', gateway);

/** Nothing, when the operator has set none. */
export const gatewayOf = (ctx) => gateways.get(ctx, 'gateway');

/** Makes the gateway of an operator's module, whose default export is given `{ callbackUrl, log }`. */
export async function loadGateway(file, settings) {
  let gateway;
  try {
    const { default: create } = await import(pathToFileURL(path.resolve(file)));
    gateway = await create(settings);
  } catch (error) {
    throw new StartupError(`PAYMENT_GATEWAY (${file}) could not be started: ${error.message}`);
  }
  const missing = METHODS.filter((method) => typeof gateway?.[method] !== 'function');
  if (missing.length > 0) throw new StartupError(`PAYMENT_GATEWAY (${file}) lacks ${missing.join(', ')}.`);
  return gateway;
}

export const isAnswer = (answer) =>
  STATUSES.includes(answer?.status) &&
  (answer.status !== 'approved' || (typeof answer.ref === 'string' && !!answer.ref));

/** Calls the gateway. An error, silence or nonsense says nothing about the money, so each counts as `pending`. */
export async function askGateway(ctx, method, request) {
  let timer;
  const silence = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('No answer in time')), ORDER_LIMITS.gatewayAnswersWithin);
  });
  try {
    const answer = await Promise.race([gatewayOf(ctx)[method](request), silence]);
    if (!isAnswer(answer)) throw new Error('The answer has no known status, or an approval has no ref');
    return answer;
  } catch (error) {
    ctx.log.warn({ err: error, method, attemptId: request.attemptId }, 'The payment gateway gave no answer');
    return { status: 'pending' };
  } finally {
    clearTimeout(timer);
  }
}
