import { SwitchRow } from '@/components/ui';
import { getCard, setCurrentHole, type Round } from '@/features/rounds';
import { updateSettings, useSettings } from '@/features/settings';
import { sliceNine } from '@/lib/golf/scoring';
import { useTranslation } from '@/lib/i18n';

import { HolePicker } from './HolePicker';

interface RoundPickerProps {
  round: Round;
  holeNumber: number;
  visible: boolean;
  onClose: () => void;
}

/** The hole picker of a round, with the settings that a golfer changes while playing. */
export function RoundPicker({ round, holeNumber, ...sheetProps }: RoundPickerProps) {
  const { t } = useTranslation('account');
  const { autoAdvance, keepAwake } = useSettings();
  const holes = getCard(round, round.playerId).map((hole) => ({ ...hole, value: hole.number }));
  const groups = round.nines.map(({ name }, index) => ({ name, holes: sliceNine(holes, index) }));
  return (
    <HolePicker
      groups={groups}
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
