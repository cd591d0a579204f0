import { CAPTURE_SCENARIOS } from './capture';
import { FAILURE_SCENARIOS } from './failures';
import { HISTORY_SCENARIOS } from './history';
import { RECALL_SCENARIOS } from './recall';
import { SETTINGS_SCENARIOS } from './settings';

export const SCENARIOS = [
  ...CAPTURE_SCENARIOS,
  ...RECALL_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...FAILURE_SCENARIOS,
];
