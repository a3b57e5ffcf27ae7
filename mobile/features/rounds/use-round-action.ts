import { useMutation } from '@tanstack/react-query';

import { useTranslation } from '@/lib/i18n';
import { useServices } from '@/lib/services';

interface RoundAction {
  run(action: () => Promise<unknown>): void;
  isPending: boolean;
  /** User text, if the last action could not be stored on the phone. */
  errorMessage: string | undefined;
}

/** Runs a round action from a control. `onSuccess` is called even if the action unmounts it. */
export function useRoundAction(onSuccess?: () => void): RoundAction {
  const { t } = useTranslation('rounds');
  const { crashReporter } = useServices();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onSuccess: () => onSuccess?.(),
    onError: (error) => crashReporter.recordError(error),
  });
  return { run: mutate, isPending, errorMessage: isError ? t('storageError') : undefined };
}
