import { Stack } from 'expo-router';

import { AuthGuard } from '@/features/auth';
import { AutomaticDownloads } from '@/features/downloads';
import { RoundSync } from '@/features/rounds';

export function RootStack() {
  return (
    <AuthGuard>
      <AutomaticDownloads />
      <RoundSync />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
      </Stack>
    </AuthGuard>
  );
}
