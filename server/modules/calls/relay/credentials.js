import { createHmac } from 'node:crypto';
import { SECOND } from '../../../../domain/durations.js';
import { CALL_LIMITS } from '../../../../domain/limits/calls.js';

// These are coturn's time-limited credentials, which it checks against the real time.

export const holderKey = ({ callId, userId }) => `${callId}/${userId}`;

export const passwordFor = (secret, username) => createHmac('sha1', secret).update(username).digest('base64');

export function issueCredentials(secret, holder) {
  const username = `${Math.floor(Date.now() / SECOND) + CALL_LIMITS.credentialSeconds}:${holderKey(holder)}`;
  return { username, credential: passwordFor(secret, username) };
}

export function readUsername(username) {
  const [expiry, key] = username.split(':');
  return { key, isFresh: Number(expiry) * SECOND > Date.now() };
}
