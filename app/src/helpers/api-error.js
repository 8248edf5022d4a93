const WORTH_REPEATING = [401, 408, 429];

/** Any failure that a screen words as `errors.<code>` with `params`. */
export class ApiError extends Error {
  constructor({ code, params = {}, fields = {}, status = 0, retryAfterMs = 0, permanent }) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.params = params;
    this.fields = fields;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
    /** Our server did not answer, so the request may or may not have reached it. */
    this.offline = code === 'offline';
    /** Sending the same thing again would get the same refusal. */
    this.permanent = permanent ?? (status >= 400 && status < 500 && !WORTH_REPEATING.includes(status));
  }
}

export const offlineError = () => new ApiError({ code: 'offline' });
