/** What Playwright can set and read in the dev app. This module holds types only. */
import type { Settings } from '@/features/settings/store';
import type { Credentials } from '@/lib/api/types';
import type { Position } from '@/lib/golf/types';
import type { LocationPermission, SharedFile, SharedText, WatchStatus } from '@/lib/services';
import type { FakeBillingState } from '@/test/fake-billing';

export interface SimulatorState extends FakeBillingState {
  /** Null gives no fix. */
  position: Position | null;
  accuracyM: number;
  /** `stale` reports fixes that are a minute old; `device` uses the phone's own GPS. */
  signal: 'live' | 'stale' | 'none' | 'device';
  permission: LocationPermission['status'];
  isOnline: boolean;
  watchStatus: WatchStatus;
  isDrawerHidden: boolean;
}

/** The state of a phone before the app's first launch. */
export interface InitialState {
  credentials?: Credentials;
  settings?: Partial<Settings>;
  simulator?: Partial<SimulatorState>;
}

export interface LaunchOptions {
  apiUrl: string;
  initialState: InitialState;
}

/** What the app has asked of the device since it was launched. */
export interface DeviceLog {
  sharedTexts: SharedText[];
  sharedFiles: SharedFile[];
  recordedErrors: string[];
  settingsOpenCount: number;
  keepAwakeTags: string[];
}

export interface DevControl {
  updateSimulator(changes: Partial<SimulatorState>): void;
  updateSettings(changes: Partial<Settings>): void;
  getLog(): DeviceLog;
}

declare global {
  /** Set by Playwright before the bundle loads. */
  var pinwardLaunchOptions: LaunchOptions | undefined;
  var pinwardControl: DevControl;
}
