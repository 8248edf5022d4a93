import assert from 'node:assert/strict';
import { getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { DEMO_CODE } from '../../domain/accounts.js';
import { openSocket } from './socket.js';

export function formOf(content, fields, fileName = 'upload') {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([content]), fileName);
  return form;
}

/** Calls the API. `get`, `post` and the rest give the body, and throw `{ status, code, body }` for anything but 200. */
export function createClient(url, token) {
  function request(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  const call = (method) => async (path, body) => {
    const response = await request(method, path, body);
    const answer = await response.json();
    if (response.ok) return answer;
    const error = new Error(`${method} ${path}: ${response.status} ${JSON.stringify(answer)}`);
    throw Object.assign(error, { status: response.status, code: answer.error.code, body: answer });
  };

  return {
    token,
    request,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),

    upload(content, fields = { purpose: 'public' }, { path = '/media', fileName } = {}) {
      return call('POST')(path, formOf(content, fields, fileName));
    },

    async connect() {
      const socket = await openSocket(url);
      socket.send({ type: 'auth', token });
      await socket.next('ready');
      return socket;
    },
  };
}

let phonesMade = 0;

export function newPhone(country = 'KE') {
  const example = getExampleNumber(country, examples).number;
  return example.slice(0, -4) + String(++phonesMade).padStart(4, '0');
}

/** Signs in to a demo server, and gives a client with the user's fields. The same phone again is a second device. */
export async function signIn(url, { name = 'Test User', country = 'KE', language = 'en', phone, email } = {}) {
  const recipient = email ? { email } : { phone: phone ?? newPhone(country) };
  const visitor = createClient(url);
  await visitor.post('/auth/request-code', recipient);
  const { token, user } = await visitor.post('/auth/verify', { ...recipient, code: DEMO_CODE });
  const client = createClient(url, token);
  return { ...(user.name ? user : await client.patch('/me', { name, country, language })), ...client };
}

/** Asserts that a call is refused with this status and, if given, this code. Gives the error's body. */
export async function assertRefused(call, status, code) {
  const error = await call.then(
    (body) => assert.fail(`Expected a ${status}, but got ${JSON.stringify(body)}`),
    (thrown) => thrown,
  );
  assert.deepEqual([error.status, code && error.code], [status, code], error.message);
  assert.notEqual(error.body.error.message, `errors.${error.code}`, 'The refusal has no wording');
  return error.body.error;
}
