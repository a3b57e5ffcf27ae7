import { View } from 'react-native';

import { Icon } from '@/components/ui';

/** Points where the wind blows to. `fromDeg` is clockwise from the top of the screen. */
export function WindArrow({ fromDeg }: { fromDeg: number }) {
  return (
    <View style={{ transform: [{ rotate: `${fromDeg}deg` }] }}>
      <Icon name="arrow-down" size="iconSmall" color="accent" />
    </View>
  );
}
