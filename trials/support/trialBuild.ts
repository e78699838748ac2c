import { join } from 'node:path';
import { root } from '../../scripts/checkout.js';

/** The bundle that ships, built apart from dist/ so that a running server is left alone. */
export const TRIAL_BUILD = join(root, '.cache', 'server');
