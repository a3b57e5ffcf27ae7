/// <reference types="expo/types/metro-require" />
import { ExpoRoot } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConnectionProvider } from '@/lib/api';
import { ServicesContext, type Services } from '@/lib/services';

const routes = require.context('./app');

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <ConnectionProvider>
          <ExpoRoot context={routes} />
        </ConnectionProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
