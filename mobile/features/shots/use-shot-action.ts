import { showToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useServices } from '@/lib/services';

export type RunShotAction = (action: () => Promise<unknown>) => void;

/** Reports a failed write in a toast, because an undo can run after its screen has closed. */
export function useShotAction(): RunShotAction {
  const { t } = useTranslation('rounds');
  const { crashReporter } = useServices();
  return (action) => {
    action().catch((error: unknown) => {
      crashReporter.recordError(error);
      showToast({ message: t('storageError'), tone: 'danger' });
    });
  };
}
