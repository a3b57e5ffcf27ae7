import { Header, Screen, ScreenScroll, SegmentedControl, SwitchRow } from '@/components/ui';
import { updateSettings, useSettings, type Settings } from '@/features/settings';
import { useTranslation } from '@/lib/i18n';

import { Section } from './Section';

type ChoiceName = 'unit' | 'scoreDisplay' | 'theme' | 'language';

interface ChoiceSettingProps<Name extends ChoiceName> {
  name: Name;
  values: readonly Settings[Name][];
}

function ChoiceSetting<Name extends ChoiceName>({ name, values }: ChoiceSettingProps<Name>) {
  const { t } = useTranslation('account');
  const labels: Record<string, string> = t(`settings.${name as ChoiceName}`, {
    returnObjects: true,
  });
  const title = t(`settings.${name as ChoiceName}.title`);
  return (
    <Section title={title}>
      <SegmentedControl
        label={title}
        options={values.map((value) => ({ value, label: labels[value] ?? value }))}
        value={useSettings((settings) => settings[name])}
        onChange={(value) => updateSettings({ [name]: value })}
      />
    </Section>
  );
}

function SwitchSetting({ name }: { name: 'autoAdvance' | 'keepAwake' }) {
  const { t } = useTranslation('account');
  return (
    <SwitchRow
      title={t(`settings.${name}.title`)}
      subtitle={t(`settings.${name}.subtitle`)}
      value={useSettings((settings) => settings[name])}
      onChange={(value) => updateSettings({ [name]: value })}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScreenScroll>
        <ChoiceSetting name="unit" values={['metres', 'yards']} />
        <ChoiceSetting name="scoreDisplay" values={['strokes', 'toPar']} />
        <Section title={t('settings.roundSection')}>
          <SwitchSetting name="autoAdvance" />
          <SwitchSetting name="keepAwake" />
        </Section>
        <ChoiceSetting name="theme" values={['dark', 'light', 'system']} />
        <ChoiceSetting name="language" values={['en', 'ko', 'system']} />
      </ScreenScroll>
    </Screen>
  );
}
