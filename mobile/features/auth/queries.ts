import { useMutation } from '@tanstack/react-query';

import { useApi, useConnection, type Schemas } from '@/lib/api';
import { useLanguage } from '@/lib/i18n';

export interface SentCode {
  email: string;
  /** Epoch milliseconds. */
  resendAt: number;
}

export function useSendCode(onSent: (sentCode: SentCode) => void) {
  const api = useApi();
  const locale = useLanguage();
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/code', { body: { email, locale } }),
    onSuccess: ({ resendAfterSeconds }, email) =>
      onSent({ email, resendAt: Date.now() + resendAfterSeconds * 1000 }),
  });
}

export function useVerifyCode() {
  const { api, session } = useConnection();
  return useMutation({
    mutationFn: (body: Schemas['CodeVerification']) => api.post('/auth/verify', { body }),
    onSuccess: (credentials) => session.start(credentials),
  });
}
