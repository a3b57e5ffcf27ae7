import type { Fix, FixQuality } from '@/lib/golf/fix';
import type { Position } from '@/lib/golf/types';
import type { LocationPermission } from '@/lib/services';

export interface LocationState {
  /** Null until the system has answered. */
  permission: LocationPermission | null;
  /** The latest valid fix, whatever its age or permission. Distances use the selectors below. */
  fix: Fix | null;
  quality: FixQuality;
  /** The position of `fix`. It keeps its identity while the golfer stands still. */
  position: Position | null;
}

export type BlockedLocationStatus = Exclude<LocationPermission['status'], 'granted'>;

export type LocationStatus = BlockedLocationStatus | FixQuality;

export function selectLocationStatus({ permission, quality }: LocationState): LocationStatus {
  return !permission || permission.status === 'granted' ? quality : permission.status;
}

export function isLocationBlocked(status: LocationStatus): status is BlockedLocationStatus {
  return status === 'undetermined' || status === 'denied' || status === 'approximate';
}

export function selectIsLocationBlocked(state: LocationState): boolean {
  return isLocationBlocked(selectLocationStatus(state));
}

/** Returns the fix only while distances may be shown from it. */
export function selectUsableFix(state: LocationState): Fix | null {
  const status = selectLocationStatus(state);
  return status === 'good' || status === 'low-accuracy' ? state.fix : null;
}

export function selectUsablePosition(state: LocationState): Position | null {
  return selectUsableFix(state) && state.position;
}

/** Rounded, so that subscribers do not re-render for a fraction of a metre. */
export function selectAccuracyM(state: LocationState): number | null {
  const accuracyM = selectUsableFix(state)?.accuracyM ?? null;
  return accuracyM === null ? null : Math.ceil(accuracyM);
}
