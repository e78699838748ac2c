import { AwsClient } from 'aws4fetch';
import { photoFileName, photoSizes, type PhotoSize, type PhotoStore } from './photoStore';

const TIMEOUT_MS = 20_000;

/** `address` is `https://ACCESS_KEY:SECRET_KEY@host/bucket[/folder][?region=…]`. */
export function s3PhotoStore(address: string): PhotoStore {
  const { username, password, origin, pathname, searchParams } = new URL(address);
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    region: searchParams.get('region') ?? 'us-east-1',
    service: 's3',
    retries: 2,
  });

  async function send(method: string, photoId: string, size: PhotoSize, jpeg?: Buffer) {
    const response = await client.fetch(
      `${origin}${pathname.replace(/\/$/, '')}/${photoFileName(photoId, size)}`,
      {
        method,
        body: jpeg && new Uint8Array(jpeg),
        headers: jpeg && { 'content-type': 'image/jpeg' },
        signal: AbortSignal.timeout(TIMEOUT_MS),
      },
    );
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    const reason = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1];
    if (reason === 'NoSuchKey') return null;
    throw new Error(
      `The S3 store answered ${method} with ${response.status} ${reason ?? response.statusText}`,
    );
  }

  return {
    async put(photoId, size, jpeg) {
      await send('PUT', photoId, size, jpeg);
    },
    get: (photoId, size) => send('GET', photoId, size),
    async remove(photoId) {
      for (const size of photoSizes) await send('DELETE', photoId, size);
    },
  };
}
