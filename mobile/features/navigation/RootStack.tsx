import { Stack } from 'expo-router';

import { AuthGuard } from '@/features/auth';

export function RootStack() {
  return (
    <AuthGuard>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
      </Stack>
    </AuthGuard>
  );
}
