import { createStore } from 'idb-keyval';

/** Blobs by photo id. */
export const waitingPhotos = createStore('booth-waiting-photos', 'photos');

/** Blobs by the path that they have on the server. */
export const seenPhotos = createStore('booth-seen-photos', 'photos');
