import { useState } from 'react';

import { Button, TextField } from '@/components/ui';
import { getErrorMessage, hasErrorCode } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { KakaoSignIn } from './KakaoSignIn';
import { useSendCode, type SentCode } from './queries';
import { StepHeading } from './StepHeading';

// Catches typing errors without a request. The server decides what a valid address is.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

interface EmailStepProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onSent: (sentCode: SentCode) => void;
}

export function EmailStep({ email, onChangeEmail, onSent }: EmailStepProps) {
  const { t } = useTranslation('auth');
  const sendCode = useSendCode(onSent);
  const [isMalformed, setIsMalformed] = useState(false);

  function submit(): void {
    if (sendCode.isPending) return;
    const address = email.trim();
    if (EMAIL_PATTERN.test(address)) sendCode.mutate(address);
    else setIsMalformed(true);
  }

  function changeEmail(text: string): void {
    setIsMalformed(false);
    if (sendCode.isError) sendCode.reset();
    onChangeEmail(text);
  }

  function getError(): string | undefined {
    if (isMalformed || hasErrorCode(sendCode.error, 'invalid_request')) return t('email.invalid');
    return sendCode.error ? getErrorMessage(sendCode.error) : undefined;
  }

  return (
    <>
      <StepHeading title={t('email.title')} message={t('email.message')} />
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        value={email}
        error={getError()}
        onChangeText={changeEmail}
        onSubmitEditing={submit}
        inputMode="email"
        enterKeyHint="send"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
      <Button label={t('email.submit')} loading={sendCode.isPending} onPress={submit} />
      <KakaoSignIn />
    </>
  );
}
