import { buildServer } from './buildServer.js';
import { buildWeb } from './buildWeb.js';
import { installWhatIsMissing } from './checkout.js';

await installWhatIsMissing();
await buildServer();
await buildWeb();
