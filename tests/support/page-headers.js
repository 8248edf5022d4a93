import assert from 'node:assert/strict';

export function assertStrictHeaders({ headers, url }) {
  const policy = headers.get('content-security-policy');
  assert.match(policy, /default-src '(self|none)'/, url);
  assert.match(policy, /frame-ancestors 'none'/, url);
  assert.doesNotMatch(policy, /script-src[^;]*unsafe|https?:|\*/, url);
  assert.equal(headers.get('x-content-type-options'), 'nosniff', url);
  assert.equal(headers.get('referrer-policy'), 'no-referrer', url);
  assert.match(headers.get('strict-transport-security'), /max-age=\d+/, url);
}
