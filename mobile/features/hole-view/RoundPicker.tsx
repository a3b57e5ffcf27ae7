import { SwitchRow } from '@/components/ui';
import { HolePicker, listRoundHoleGroups } from '@/features/hole-map';
import { setCurrentHole, type Round } from '@/features/rounds';
import { updateSettings, useSettings } from '@/features/settings';
import { useTranslation } from '@/lib/i18n';

interface RoundPickerProps {
  round: Round;
  holeNumber: number;
  visible: boolean;
  onClose: () => void;
}

/** The hole picker of a round, with the settings that a golfer changes while playing. */
export function RoundPicker({ round, holeNumber, ...sheetProps }: RoundPickerProps) {
  const { t } = useTranslation(['account', 'holeView']);
  const { autoAdvance, keepAwake } = useSettings();
  return (
    <HolePicker
      title={t('holeView:picker.title')}
      groups={listRoundHoleGroups(round)}
      value={holeNumber}
      onChange={(number) => setCurrentHole(round.id, number)}
      {...sheetProps}
    >
      <SwitchRow
        title={t('settings.autoAdvance.title')}
        value={autoAdvance}
        onChange={(value) => updateSettings({ autoAdvance: value })}
      />
      <SwitchRow
        title={t('settings.keepAwake.title')}
        value={keepAwake}
        onChange={(value) => updateSettings({ keepAwake: value })}
      />
    </HolePicker>
  );
}
