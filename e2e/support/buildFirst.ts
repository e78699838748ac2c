import { buildWeb } from '../../scripts/buildWeb.js';

export default () => buildWeb();
