import { Stack } from 'expo-router';

import { AuthGuard } from '@/features/auth';
import { AutomaticDownloads } from '@/features/downloads';

export function RootStack() {
  return (
    <AuthGuard>
      <AutomaticDownloads />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
      </Stack>
    </AuthGuard>
  );
}
