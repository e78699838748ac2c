import { photoIdOf, thumbUrlOf } from '@booth/core/photos';
import { get, getMany, set } from 'idb-keyval';
import { useEffect, useState } from 'react';
import type { PhotoImageProps } from './PhotoImage';
import { seenPhotos, waitingPhotos } from './photoShelves.web';
import { serverUrl } from './serverUrl';
import { useRetries } from './useRetries';

type Wanted = Omit<PhotoImageProps, 'fit'>;

/** Shows the best copy on this device, then fetches the wanted size if that copy falls short. */
async function load({ url, size, token }: Wanted, signal: AbortSignal, show: (photo: Blob) => Promise<void>) {
  const thumbPath = thumbUrlOf(url);
  const [thumb, full] = await getMany<Blob | undefined>([thumbPath, url], seenPhotos);
  const enough =
    (size === 'thumb' ? thumb : undefined) ?? full ?? (await get<Blob>(photoIdOf(url), waitingPhotos));
  if (enough) return show(enough);
  if (thumb) await show(thumb);
  signal.throwIfAborted();

  const path = size === 'thumb' ? thumbPath : url;
  const reply = await fetch(serverUrl + path, { headers: { Authorization: `Bearer ${token}` }, signal });
  if (!reply.ok || !reply.headers.get('Content-Type')?.startsWith('image/'))
    throw new Error('No photo came.');
  const photo = await reply.blob();
  // Stored first, so that a photo once seen shows offline. A full disk must not keep it from showing.
  await set(path, photo, seenPhotos).finally(() => show(photo));
}

/** A background would be loaded only as the next frame is drawn, where a screenful holds up the next key. */
const loadedImage = (src: string) =>
  new Promise<HTMLImageElement>((resolve, reject) => {
    const image = Object.assign(new Image(), { src, onload: () => resolve(image), onerror: reject });
  });

/** An image tag cannot send the bearer token, so the photo is fetched, kept for offline use and shown as a blob. */
export function PhotoImage({ url, size, fit, token }: PhotoImageProps) {
  const [shown, setShown] = useState<{ url: string; image: HTMLImageElement } | null>(null);
  const { attempt, onFailure } = useRetries(url);

  useEffect(() => {
    const scrolledAway = new AbortController();
    const uris: string[] = [];
    async function show(photo: Blob) {
      scrolledAway.signal.throwIfAborted();
      const uri = URL.createObjectURL(photo);
      uris.push(uri);
      const image = await loadedImage(uri);
      if (!scrolledAway.signal.aborted) setShown({ url, image });
    }
    load({ url, size, token }, scrolledAway.signal, show).catch(
      () => scrolledAway.signal.aborted || onFailure(),
    );
    return () => {
      // With no reason given, the browser makes an error and its stack trace for every recycled row.
      scrolledAway.abort('scrolled away');
      for (const uri of uris) URL.revokeObjectURL(uri);
    };
  }, [url, size, token, attempt, onFailure]);

  // A background, since the library that draws a shared card stretches an image tag, whatever its `object-fit`.
  return (
    shown?.url === url && (
      <div
        data-testid="photo"
        style={{ ...filling, backgroundImage: `url(${shown.image.src})`, backgroundSize: fit }}
      />
    )
  );
}

const filling = {
  position: 'absolute',
  inset: 0,
  backgroundPosition: 'center',
  backgroundRepeat: 'no-repeat',
} as const;
