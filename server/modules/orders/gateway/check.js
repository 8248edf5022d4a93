// Runs the conformance tests on an operator's module: `node check.js FILE`.
import { createLog } from '../../../core/log.js';
import { describeGateway } from './conformance.js';
import { CALLBACK_PATH, loadGateway } from './index.js';

const file = process.argv[2] ?? process.env.PAYMENT_GATEWAY;

try {
  if (!file) throw new Error('Name the file of your gateway module, or set PAYMENT_GATEWAY.');
  const { PUBLIC_URL } = process.env;
  const callbackUrl = PUBLIC_URL && new URL(CALLBACK_PATH, PUBLIC_URL).href;
  const gateway = await loadGateway(file, { callbackUrl, log: createLog('warn') });
  if (!gateway.sandbox) throw new Error('The gateway needs a `sandbox` for these tests: see docs/payments.md.');
  describeGateway(file, gateway);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
