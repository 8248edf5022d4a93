import { badRequest, notFound, Refusal, tooLarge, unsupported } from '../refusal.js';
import { validationRefusal } from '../validation.js';
import { describeRefusal } from '../wording.js';

// Text that passed its schema but that PostgreSQL cannot hold, such as the year 0.
const UNSTORABLE_DATE = ['22007', '22008', '22009'];

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return error.validationContext === 'params' ? notFound() : validationRefusal(error.validation);
  if (UNSTORABLE_DATE.includes(error.code)) return badRequest('bad_date');
  if (error.statusCode === 404) return notFound();
  if (error.statusCode === 413) return tooLarge('body_too_large');
  if (error.statusCode === 415 || error.statusCode === 406) return unsupported('wrong_content_type');
  if (error.statusCode >= 400 && error.statusCode < 500) return badRequest('unreadable_request');
  return undefined;
}

export function replyWithError(error, request, reply) {
  const refusal = toRefusal(error) ?? new Refusal(500, 'server_fault');
  if (refusal.status === 500) request.log.error({ err: error, req: request }, 'A request failed');
  if (refusal.status === 429) reply.header('retry-after', refusal.params.seconds);
  reply
    .code(refusal.status)
    .type('application/json')
    .removeHeader('cache-control')
    .send({ error: describeRefusal(refusal, request.user?.language) });
}
