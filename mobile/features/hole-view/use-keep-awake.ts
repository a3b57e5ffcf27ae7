import { useEffect } from 'react';

import { useSettings } from '@/features/settings';
import { useServices } from '@/lib/services';

const TAG = 'round';

/** Keeps the screen on while mounted, unless the user has turned that off. */
export function useKeepAwake(): void {
  const { keepAwake, crashReporter } = useServices();
  const isEnabled = useSettings((settings) => settings.keepAwake);
  useEffect(() => {
    if (!isEnabled) return;
    keepAwake.activate(TAG).catch(crashReporter.recordError);
    return () => void keepAwake.deactivate(TAG).catch(crashReporter.recordError);
  }, [crashReporter, isEnabled, keepAwake]);
}
