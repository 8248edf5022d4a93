import axios from 'axios';
import { ApiError, offlineError } from '../helpers/api-error.js';

/** The second try waits longer, so that an answer that is merely slow can still arrive. */
const TIMEOUTS_MS = [10_000, 25_000];
const UNANSWERED_KEPT = 20;

const headerOf = (response, name) => String(response.headers[name] ?? '');

const parseBody = (response) => {
  if (!headerOf(response, 'content-type').includes('json')) return undefined;
  try {
    return JSON.parse(typeof response.data === 'string' ? response.data : new TextDecoder().decode(response.data));
  } catch {
    return undefined;
  }
};

/** What our server said, as `{result}` or `{refusal}`; null when something else answered, such as a Wi-Fi sign-in page. */
const interpret = (response) => {
  const { status, config } = response;
  if (status === 204) return { result: null };
  const type = headerOf(response, 'content-type').split(';')[0];
  if (status === 200 && config.responseType === 'arraybuffer') {
    return type && !type.startsWith('text/') ? { result: { bytes: new Uint8Array(response.data), type } } : null;
  }
  const body = parseBody(response);
  if (status < 300) return body === undefined ? null : { result: body };
  if (typeof body?.error?.code !== 'string') return null;
  const retryAfterMs = 1000 * Number(headerOf(response, 'retry-after')) || 0;
  return { refusal: new ApiError({ ...body.error, status, retryAfterMs }) };
};

/** The API client. Each method resolves to the answer's body or rejects with an ApiError. */
export const createClient = ({
  baseURL,
  getToken,
  newId,
  timeoutsMs = TIMEOUTS_MS,
  onReach = () => {},
  onServerTime = () => {},
  onUnauthorized = () => {},
}) => {
  const http = axios.create({
    baseURL,
    allowAbsoluteUrls: false,
    responseType: 'text',
    transformResponse: [],
    validateStatus: null,
    paramsSerializer: { indexes: null },
  });
  /** Ids of creates that got no answer. Pressing the button again reuses the id, in case the first one arrived. */
  const unanswered = new Map();

  const exchange = async (config, [timeout, ...later]) => {
    try {
      return await http.request({ ...config, timeout });
    } catch (error) {
      if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
      const timedOut = ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code);
      return timedOut && later.length ? exchange(config, later) : null;
    }
  };

  const request = async ({ timeouts = timeoutsMs, token: otherToken, ...config }) => {
    const token = otherToken ? null : getToken();
    const bearer = otherToken ?? token;
    const headers = { ...(bearer && { Authorization: `Bearer ${bearer}` }), ...config.headers };
    const response = await exchange({ ...config, headers }, timeouts);
    const answer = response && interpret(response);
    onReach(!!answer);
    if (!answer) throw offlineError();
    // An answer meant for someone who has since signed out must not reach the next user's screens.
    if (token && token !== getToken()) throw new ApiError({ code: 'session_ended', status: 401 });
    if (config.method !== 'get' && response.headers.date) onServerTime(Date.parse(response.headers.date));
    if (answer.refusal?.status === 401 && token) onUnauthorized();
    if (answer.refusal) throw answer.refusal;
    return answer.result;
  };

  const post = async (url, body = {}, options) => {
    const signature = JSON.stringify([getToken(), url, body]);
    const id = body.id ?? unanswered.get(signature) ?? newId();
    unanswered.delete(signature);
    try {
      return await request({ ...options, method: 'post', url, data: { ...body, id } });
    } catch (error) {
      if (error.offline && !body.id) unanswered.set(signature, id);
      if (unanswered.size > UNANSWERED_KEPT) unanswered.delete(unanswered.keys().next().value);
      throw error;
    }
  };

  return {
    request,
    post,
    get: (url, params, options) => request({ ...options, method: 'get', url, params }),
    patch: (url, data = {}, options) => request({ ...options, method: 'patch', url, data }),
    put: (url, data = {}, options) => request({ ...options, method: 'put', url, data }),
    delete: (url, data, options) => request({ ...options, method: 'delete', url, data }),
  };
};
