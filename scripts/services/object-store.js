import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { S3mini } from 's3mini';
import { programFromCondaForge } from '../setup/conda.js';
import { findOnPath } from '../setup/programs.js';
import { freePort, startProcess } from './process.js';

const KEYS = { accessKey: 'test-access-key', secretKey: 'test-secret-key' };

/** A throw-away S3-compatible store (SeaweedFS) on loopback, with one bucket. */
export async function startObjectStore() {
  const weed = findOnPath(['weed']) ?? (await programFromCondaForge('seaweedfs', 'weed'));
  const folder = await mkdtemp(path.join(os.tmpdir(), 'asc-store-'));
  const identities = [{ name: 'test', credentials: [KEYS], actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities }));

  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    'volume.minFreeSpace': '64MiB',
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    's3.localSocket': path.join(folder, 's3.sock'),
    'filer.localSocket': path.join(folder, 'filer.sock'),
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags[`${part}.port`] = await freePort();
    flags[`${part}.port.grpc`] = await freePort();
  }

  const endpoint = `http://127.0.0.1:${flags['s3.port']}/media`;
  const bucket = new S3mini({
    endpoint,
    region: 'us-east-1',
    accessKeyId: KEYS.accessKey,
    secretAccessKey: KEYS.secretKey,
  });
  async function takesFiles() {
    if (!(await bucket.bucketExists())) await bucket.createBucket();
    return bucket.putObject('ready', 'yes');
  }
  const args = ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)];
  const running = await startProcess(weed, args, { cwd: folder, isReady: () => takesFiles().catch(() => false) });

  return {
    env: { S3_URL: endpoint, S3_ACCESS_KEY: KEYS.accessKey, S3_SECRET_KEY: KEYS.secretKey },
    async stop() {
      await running.stop('SIGKILL');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
