import { completeStop } from './completeStop.js';
import { saveLists } from './lists.js';
import { closeRound, failStop, reorderStops, startRound } from './rounds.js';

export const actions = [
  saveLists,
  startRound,
  reorderStops,
  completeStop,
  failStop,
  closeRound,
];
