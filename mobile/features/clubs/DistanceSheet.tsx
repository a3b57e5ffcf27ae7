import { useState, type ReactNode } from 'react';

import { Button, Dialog, Sheet, TextField } from '@/components/ui';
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
  const [isDiscarding, setIsDiscarding] = useState(false);

  const distanceM = convertToMetres(Number(text), unit);
  const isValid = distanceM >= limitsM.min && distanceM <= limitsM.max;

  function submit(): void {
    setIsSubmitted(true);
    if (isValid) saveClubs.mutate(buildClubs(distanceM), { onSuccess: onClose });
  }

  function getError(): string | undefined {
    if (isSubmitted && !isValid) {
      const [min, max] = [convertMetres(limitsM.min, unit), convertMetres(limitsM.max, unit)];
      return t('form.range', { min, max, unit: unitLabel });
    }
    return saveClubs.error ? getErrorMessage(saveClubs.error) : undefined;
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={text === initialText ? onClose : () => setIsDiscarding(true)}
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
        selectTextOnFocus
      />
      {children}
      <Dialog
        visible={isDiscarding}
        destructive
        title={t('form.discardTitle')}
        message={t('form.discardMessage')}
        confirmLabel={t('form.discard')}
        onConfirm={onClose}
        onCancel={() => setIsDiscarding(false)}
      />
    </Sheet>
  );
}
