import { fileURLToPath } from 'node:url';

/** Every file of the server's bundle sits in dist/, beside the web build. */
export const builtWebFolder = fileURLToPath(new URL('web', import.meta.url));
