import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Icon, Sheet, Touchable } from '@/components/ui';
import { ServicesContext, type Services } from '@/lib/services';
import { imageryColors, radii, sizes, spacing } from '@/lib/theme';

import { useSimulator } from '../simulator';
import { DevicePanel } from './DevicePanel';
import { PositionPanel } from './PositionPanel';
import { SignInPanel } from './SignInPanel';
import { StorePanel } from './StorePanel';
import { WatchPanel } from './WatchPanel';

const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });

/** A handle at the left edge that opens the simulator's panels. */
export function DevDrawer({ services }: { services: Services }) {
  const [isOpen, setIsOpen] = useState(false);
  const isHidden = useSimulator((state) => state.isDrawerHidden);
  if (isHidden) return null;
  return (
    <SafeAreaProvider style={styles.layer}>
      <Touchable
        label="Developer tools"
        hitSlop={spacing.sm}
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="construct" size="iconSmall" color="accent" />
      </Touchable>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <Sheet visible={isOpen} title="Developer tools" onClose={() => setIsOpen(false)}>
            <SignInPanel />
            <PositionPanel onWalk={() => setIsOpen(false)} />
            <DevicePanel />
            <WatchPanel />
            <StorePanel />
          </Sheet>
        </QueryClientProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'box-none' },
  handle: {
    width: spacing.gutter,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    borderWidth: sizes.border,
    borderLeftWidth: 0,
    borderColor: imageryColors.arc,
    backgroundColor: imageryColors.overlay,
  },
});
