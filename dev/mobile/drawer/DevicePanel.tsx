import { SectionTitle, SegmentedControl, SwitchRow } from '@/components/ui';
import { deviceLocationProvider } from '@/lib/services/location-provider';

import type { SimulatorState } from '../control';
import { updateSimulator, useSimulator } from '../simulator';

const SIGNALS = [
  { value: 'live', label: 'Live' },
  { value: 'stale', label: 'Stale' },
  { value: 'none', label: 'No fix' },
  { value: 'device', label: 'Real' },
] as const;

const ACCURACIES = [4, 15, 25, 60].map((value) => ({ value, label: `±${value} m` }));

const PERMISSIONS = [
  { value: 'granted', label: 'Precise' },
  { value: 'approximate', label: 'Approx.' },
  { value: 'denied', label: 'Denied' },
  { value: 'undetermined', label: 'Ask' },
] as const;

async function changeSignal(signal: SimulatorState['signal']): Promise<void> {
  if (signal === 'device') await deviceLocationProvider.requestPermission();
  updateSimulator({ signal });
}

export function DevicePanel() {
  const state = useSimulator();
  return (
    <>
      <SectionTitle title="GPS" />
      <SegmentedControl
        label="Signal"
        options={SIGNALS}
        value={state.signal}
        onChange={changeSignal}
      />
      <SegmentedControl
        label="Accuracy"
        options={ACCURACIES}
        value={state.accuracyM}
        onChange={(accuracyM) => updateSimulator({ accuracyM })}
      />
      <SectionTitle title="Location permission" />
      <SegmentedControl
        label="Location permission"
        options={PERMISSIONS}
        value={state.permission}
        onChange={(permission) => updateSimulator({ permission })}
      />
      <SwitchRow
        icon="airplane-outline"
        title="Airplane mode"
        value={!state.isOnline}
        onChange={(isOffline) => updateSimulator({ isOnline: !isOffline })}
      />
    </>
  );
}
