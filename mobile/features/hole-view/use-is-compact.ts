import { useWindowDimensions } from 'react-native';

import { distancePanelSizes } from '@/lib/theme';

/** True in a window that is too short for Hole View's regular layout. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < distancePanelSizes.compactWindowHeight;
}
