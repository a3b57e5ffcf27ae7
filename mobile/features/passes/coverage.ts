import { addHours } from 'date-fns';

import type { Schemas } from '@/lib/api';

export type PassStatus = Schemas['PassStatus'];
export type ActivatedPass = Schemas['ActivatedPass'];

const DAY_PASS_HOURS = 24;

/** Pass a round's start as `timeMs` to find the pass that lasts until that round ends. */
export function findValidPass({ latestPass }: PassStatus, timeMs: number): ActivatedPass | null {
  return latestPass && Date.parse(latestPass.expiresAt) > timeMs ? latestPass : null;
}

export function canCoverRound(status: PassStatus, startedAtMs: number): boolean {
  return findValidPass(status, startedAtMs) !== null || status.unusedDayPassCount > 0;
}

/** Returns the status as it will be once the server has applied a pass to the round. */
export function applyCoverage(status: PassStatus, startedAt: string): PassStatus {
  if (findValidPass(status, Date.parse(startedAt)) || status.unusedDayPassCount === 0)
    return status;
  const expiresAt = addHours(startedAt, DAY_PASS_HOURS).toISOString();
  return {
    latestPass: { type: 'day', activatedAt: startedAt, expiresAt },
    unusedDayPassCount: status.unusedDayPassCount - 1,
  };
}
