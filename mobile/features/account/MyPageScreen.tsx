import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';

import { ListRow, Screen, ScreenScroll, TabHeader, Text } from '@/components/ui';
import { SignOutDialog } from '@/features/auth';
import { ClubsRow } from '@/features/clubs';
import { PassesRow } from '@/features/passes';
import { useSettings } from '@/features/settings';
import { SupportRow } from '@/features/support';
import { WatchRow } from '@/features/watch';
import { useTranslation } from '@/lib/i18n';

import { ExportRow } from './ExportRow';
import { ProfileCard } from './ProfileCard';
import { Section } from './Section';
import { Shortcuts } from './Shortcuts';

export function MyPageScreen() {
  const { t } = useTranslation(['account', 'common']);
  const unit = useSettings((settings) => settings.unit);
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen header={<TabHeader title={t('common:tabs.myPage')} />}>
      <ScreenScroll>
        <ProfileCard />
        <Shortcuts />

        <Section title={t('menu.golfSection')}>
          <ClubsRow />
          <WatchRow />
          <PassesRow />
          <ListRow
            icon="options-outline"
            title={t('settings.title')}
            value={t(`settings.unit.${unit}`)}
            onPress={() => router.push('/settings')}
          />
        </Section>
        <Section title={t('menu.helpSection')}>
          <SupportRow />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('legal.privacyTitle')}
            onPress={() => router.push('/privacy')}
          />
          <ListRow
            icon="map-outline"
            title={t('legal.attributionsTitle')}
            onPress={() => router.push('/attributions')}
          />
        </Section>
        <Section title={t('menu.accountSection')}>
          <ExportRow />
          <ListRow
            icon="log-out-outline"
            title={t('menu.signOut')}
            onPress={() => setIsSigningOut(true)}
          />
          <ListRow
            destructive
            icon="trash-outline"
            title={t('deletion.title')}
            onPress={() => router.push('/delete-account')}
          />
        </Section>
        <Text variant="small" color="textTertiary" align="center">
          {t('menu.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScreenScroll>
      <SignOutDialog visible={isSigningOut} onCancel={() => setIsSigningOut(false)} />
    </Screen>
  );
}
