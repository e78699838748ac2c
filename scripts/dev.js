// The demo runs in this process, so that signals reach it. A fresh clone has no tsx until the build has installed it.
await import('./build.js');
(await import('tsx/esm/api')).register();
await import(new URL('../dev/demo.ts', import.meta.url).href);
