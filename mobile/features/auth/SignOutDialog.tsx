import { useMutation } from '@tanstack/react-query';

import { Banner, Dialog } from '@/components/ui';
import { useConnection } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { signOut, useSignOutWarnings } from './sign-out';

export function SignOutDialog({ visible, onCancel }: { visible: boolean; onCancel: () => void }) {
  const { t } = useTranslation('auth');
  const connection = useConnection();
  const { mutate, isPending } = useMutation({ mutationFn: () => signOut(connection) });
  const warnings = useSignOutWarnings();
  return (
    <Dialog
      visible={visible}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.confirm')}
      loading={isPending}
      onConfirm={() => mutate()}
      onCancel={onCancel}
    >
      {warnings.map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
    </Dialog>
  );
}
