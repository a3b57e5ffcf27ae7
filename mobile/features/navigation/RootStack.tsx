import { Stack } from 'expo-router';

import { FirstRunGuard, PrivacyNoticeButton, useDeletedAccountCleanup } from '@/features/account';
import { AuthGuard } from '@/features/auth';
import { ClubsSync } from '@/features/clubs';
import { AutomaticDownloads } from '@/features/downloads';
import { RoundRestoration } from '@/features/hole-view';
import { PurchaseRecovery } from '@/features/passes';
import { HistorySync } from '@/features/history';
import { useGreenChoiceCleanup } from '@/features/pins';
import { RoundSync } from '@/features/rounds';
import { SupportSync } from '@/features/support';

export function RootStack() {
  useDeletedAccountCleanup();
  useGreenChoiceCleanup();
  return (
    <AuthGuard signInFooter={<PrivacyNoticeButton />}>
      <AutomaticDownloads />
      <PurchaseRecovery />
      <RoundSync />
      <HistorySync />
      <ClubsSync />
      <SupportSync />
      <FirstRunGuard>
        <RoundRestoration>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          </Stack>
        </RoundRestoration>
      </FirstRunGuard>
    </AuthGuard>
  );
}
