import { useState } from 'react';

import { Button, ChoiceButton, Column, Row, Text, TextField } from '@/components/ui';
import { SignOutDialog } from '@/features/auth';
import { updateSettings, useSettings } from '@/features/settings';
import { convertMetres } from '@/lib/golf/units';
import { useTranslation } from '@/lib/i18n';

import { FirstRunPage } from './FirstRunPage';
import { useNameForm } from './use-name-form';

const UNITS = ['metres', 'yards'] as const;
const EXAMPLE_DISTANCE_M = 150;

export function ProfileStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation('account');
  const form = useNameForm(onDone);
  const chosenUnit = useSettings((settings) => settings.unit);
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <FirstRunPage
      title={t('firstRun.profileTitle')}
      message={t('firstRun.profileMessage')}
      footer={<Button label={t('firstRun.next')} loading={form.isSaving} onPress={form.submit} />}
    >
      <TextField {...form.fieldProps} />
      <Column gap="sm">
        <Text variant="label" color="textSecondary">
          {t('settings.unit.title')}
        </Text>
        <Row role="radiogroup" aria-label={t('settings.unit.title')} gap="md">
          {UNITS.map((unit) => (
            <ChoiceButton
              key={unit}
              label={convertMetres(EXAMPLE_DISTANCE_M, unit)}
              caption={t(`settings.unit.${unit}`)}
              accessibilityLabel={t(`settings.unit.${unit}`)}
              selected={unit === chosenUnit}
              onPress={() => updateSettings({ unit })}
            />
          ))}
        </Row>
      </Column>
      <Button
        compact
        variant="text"
        label={t('firstRun.otherAccount')}
        onPress={() => setIsSigningOut(true)}
      />
      <SignOutDialog visible={isSigningOut} onCancel={() => setIsSigningOut(false)} />
    </FirstRunPage>
  );
}
