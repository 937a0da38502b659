import { AwsClient } from 'aws4fetch';

import type { PhotoStore } from '../../services';
import { second } from '../../time';

interface Bucket {
  /** The bucket's own address, in whichever style its server takes: by host or by path. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function s3Store({ url, ...credentials }: Bucket): PhotoStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /** Gives the answer's body, or nothing when the bucket has no such key. */
  async function request(key: string, init: RequestInit): Promise<Buffer | undefined> {
    const signal = AbortSignal.timeout(15 * second);
    const response = await client.fetch(`${url}/${key}`, { ...init, signal });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;

    const code = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1];
    if (code === 'NoSuchKey') return undefined;
    throw Object.assign(new Error(`The S3 store answered ${response.status}`), { code });
  }

  return {
    async put(key, body) {
      await request(key, { method: 'PUT', body, headers: { 'content-type': 'image/jpeg' } });
    },
    get: (key) => request(key, { method: 'GET' }),
    async delete(key) {
      await request(key, { method: 'DELETE' });
    },
  };
}
