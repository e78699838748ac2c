// npm runs this when it packs the package or installs it from git, which need a build, and also after every
// install in a checkout, which does not.
import { realpathSync } from 'node:fs';
import { root } from './checkout.js';

const { npm_command: command, npm_config_local_prefix: project = root } = process.env;
const packing = command === 'pack' || command === 'publish';
if (packing || realpathSync(project) !== realpathSync(root)) await import('./build.js');
