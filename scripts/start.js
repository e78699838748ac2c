// The server runs in this process, so that signals reach it and its arguments are these.
await import('./build.js');
await import(new URL('../dist/cli.js', import.meta.url).href);
