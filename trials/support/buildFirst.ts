import { buildServer } from '../../scripts/buildServer.js';
import { TRIAL_BUILD } from './trialBuild';

export default () => buildServer(TRIAL_BUILD);
