import { useState, type ReactNode } from 'react';

import { Button, Sheet, TextField } from '@/components/ui';
import { useDistanceFormat } from '@/features/settings';
import { getErrorMessage, type Schemas } from '@/lib/api';
import { convertMetres, convertToMetres } from '@/lib/golf/units';
import { useTranslation } from '@/lib/i18n';

import { useSaveClubs } from './queries';

interface DistanceSheetProps {
  title: string;
  hint: string;
  initialDistanceM?: number;
  limitsM: { min: number; max: number };
  /** Returns the clubs to save for the entered distance. */
  buildClubs: (distanceM: number) => Schemas['ClubInput'][];
  onClose: () => void;
  children?: ReactNode;
}

export function DistanceSheet(props: DistanceSheetProps) {
  const { title, hint, initialDistanceM, limitsM, buildClubs, onClose, children } = props;
  const { t } = useTranslation(['clubs', 'common']);
  const { unit, unitLabel } = useDistanceFormat();
  const saveClubs = useSaveClubs();
  const initialText = initialDistanceM ? String(convertMetres(initialDistanceM, unit)) : '';
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);

  // The limits are rounded inwards, so that both are accepted in either unit.
  const metresPerUnit = convertToMetres(1, unit);
  const min = Math.ceil(limitsM.min / metresPerUnit);
  const max = Math.floor(limitsM.max / metresPerUnit);
  const distance = Number(text);
  const isValid = distance >= min && distance <= max;

  function submit(): void {
    setIsSubmitted(true);
    if (isValid)
      saveClubs.mutate(buildClubs(convertToMetres(distance, unit)), { onSuccess: onClose });
  }

  function getError(): string | undefined {
    if (isSubmitted && !isValid) return t('form.range', { min, max, unit: unitLabel });
    return saveClubs.error ? getErrorMessage(saveClubs.error) : undefined;
  }

  return (
    <Sheet
      visible
      title={title}
      hasUnsavedChanges={text !== initialText}
      onClose={onClose}
      footer={<Button label={t('common:save')} loading={saveClubs.isPending} onPress={submit} />}
    >
      <TextField
        label={t('form.distance', { unit: unitLabel })}
        hint={hint}
        error={getError()}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        inputMode="numeric"
        maxLength={3}
        autoFocus={initialText === ''}
        selectTextOnFocus
      />
      {children}
    </Sheet>
  );
}
