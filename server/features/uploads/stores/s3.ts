import { setTimeout as pause } from 'node:timers/promises';

import { AwsClient } from 'aws4fetch';

import { second } from '../../../basics/time';
import type { PhotoStore } from '../../../services';

interface Bucket {
  /** The bucket's own address, in whichever style its server takes: by host or by path. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function s3Store({ url, ...credentials }: Bucket): PhotoStore {
  const client = new AwsClient({ ...credentials, service: 's3' });

  /** Gives the answer's body, or nothing when the bucket has no such key. */
  async function request(key: string, init: RequestInit, retries = 2): Promise<Buffer | undefined> {
    // Not `client.fetch`: Node can lose a signal that is handed on through a second Request.
    const signed = await client.sign(`${url}/${key}`, init);
    const response = await fetch(signed, { signal: AbortSignal.timeout(15 * second) });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    // S3 documents a 500 or 503 as something to try again.
    if (response.status >= 500 && retries > 0) {
      await pause(100);
      return request(key, init, retries - 1);
    }

    const code = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1];
    if (code === 'NoSuchKey') return undefined;
    throw Object.assign(new Error(`The S3 store answered ${response.status}`), { code });
  }

  return {
    async put(key, bytes) {
      const body = new Uint8Array(bytes);
      await request(key, { method: 'PUT', body, headers: { 'content-type': 'image/jpeg' } });
    },
    get: (key) => request(key, { method: 'GET' }),
    async delete(key) {
      await request(key, { method: 'DELETE' });
    },
  };
}
