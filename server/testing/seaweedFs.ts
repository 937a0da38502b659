import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { AwsClient } from 'aws4fetch';

import { freePort } from './ports';

export interface TestBucket {
  /** The bucket, as the settings of a `renovasi` command. */
  environment: Record<string, string>;
  destroy(): Promise<void>;
}

const key = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

/** Starts a throwaway SeaweedFS on loopback, with one private bucket. */
export async function startSeaweedFs(): Promise<TestBucket> {
  const dir = await mkdtemp(join(tmpdir(), 'renovasi-s3-'));
  const credentials = [{ accessKey: key.accessKeyId, secretKey: key.secretAccessKey }];
  const identities = [{ name: 'renovasi', credentials, actions: ['Admin', 'Read', 'Write'] }];
  await writeFile(join(dir, 's3.json'), JSON.stringify({ identities }));

  const s3Port = await freePort();
  const flags = ['ip=127.0.0.1', 'dir=.', 'master.telemetry=false', 'master.volumeSizeLimitMB=64'];
  flags.push('s3', 's3.config=s3.json', 's3.port.iceberg=0', 'volume.max=100');
  for (const part of ['master', 'volume', 'filer', 's3']) {
    const port = part === 's3' ? s3Port : await freePort();
    flags.push(`${part}.port=${port}`, `${part}.port.grpc=${await freePort()}`);
  }
  const weed = spawn('weed', ['server', ...flags.map((flag) => `-${flag}`)], {
    cwd: dir,
    stdio: 'ignore',
  });
  await once(weed, 'spawn').catch(() => {
    throw new Error('SeaweedFS is not installed. Put `weed` on the PATH (conda-forge: seaweedfs).');
  });
  const ended = once(weed, 'exit');

  const url = `http://127.0.0.1:${s3Port}/photos`;
  while (!(await takesWrites(url))) {
    if (weed.exitCode !== null) throw new Error(`SeaweedFS ended with ${weed.exitCode}`);
    await pause(200);
  }

  return {
    environment: {
      S3_BUCKET_URL: url,
      S3_ACCESS_KEY_ID: key.accessKeyId,
      S3_SECRET_ACCESS_KEY: key.secretAccessKey,
    },
    async destroy() {
      weed.kill('SIGKILL');
      await ended;
      await rm(dir, { recursive: true });
    },
  };
}

/** A new SeaweedFS takes one write at once, and holds the next for 15 s while it adds volumes. */
async function takesWrites(bucketUrl: string): Promise<boolean> {
  const client = new AwsClient({ ...key, service: 's3', region: 'us-east-1', retries: 0 });
  const write = async (name: string): Promise<boolean> =>
    (await client.fetch(`${bucketUrl}/${name}`, { method: 'PUT', body: 'ready' })).ok;
  try {
    await client.fetch(bucketUrl, { method: 'PUT' });
    return (await write('first')) && (await write('second'));
  } catch {
    return false;
  }
}
