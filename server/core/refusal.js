/** A request that we turn down. Its code is worded under `errors.<code>` in the catalogues. */
export class Refusal extends Error {
  constructor(status, code, params, fields) {
    super(code);
    Object.assign(this, { status, code, params, fields });
  }
}

const withStatus = (status) => (code, params) => new Refusal(status, code, params);

export const badRequest = withStatus(400);
export const unauthorized = withStatus(401);
export const declined = withStatus(402);
export const forbidden = withStatus(403);
export const conflict = withStatus(409);
export const tooLarge = withStatus(413);
export const unsupported = withStatus(415);
export const unavailable = withStatus(503);

export const notFound = (code = 'not_found', params) => new Refusal(404, code, params);

/** A 400 that a form can show beside the field. */
export const badField = (field, code, params) => new Refusal(400, code, params, { [field]: code });

export function tooMany(code, waitMs) {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new Refusal(429, code, { seconds, count: Math.ceil(seconds / 60) });
}
