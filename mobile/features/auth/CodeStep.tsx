import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Button, Column, Row, showToast } from '@/components/ui';
import { getErrorMessage, hasErrorCode } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { CODE_LENGTH, CodeField } from './CodeField';
import { useSendCode, useVerifyCode, type SentCode } from './queries';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
}

/** Counts against the clock, because timers stop while the user is in their mail app. */
function ResendButton(props: { resendAt: number; loading: boolean; onPress: () => void }) {
  const { resendAt, ...buttonProps } = props;
  const { t } = useTranslation('auth');
  const [now, setNow] = useState(Date.now);
  const seconds = Math.max(0, Math.ceil((resendAt - now) / 1000));
  useEffect(() => {
    if (seconds === 0) return;
    const timer = setTimeout(() => setNow(Date.now()), 1000);
    return () => clearTimeout(timer);
  }, [seconds, now]);
  const label = seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend');
  return <Button compact variant="text" label={label} disabled={seconds > 0} {...buttonProps} />;
}

export function CodeStep({
  sentCode: { email, resendAt },
  onResent,
  onChangeEmail,
}: CodeStepProps) {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();
  const sendCode = useSendCode((sentCode) => {
    setCode('');
    verifyCode.reset();
    onResent(sentCode);
    showToast({ message: t('code.resent') });
  });
  const error = sendCode.error ?? verifyCode.error;

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onChangeEmail();
      return true;
    });
    return () => subscription.remove();
  }, [onChangeEmail]);

  function submit(enteredCode: string): void {
    sendCode.reset();
    verifyCode.mutate(
      { email, code: enteredCode },
      // After any other failure the same digits can be submitted again.
      { onError: (cause) => hasErrorCode(cause, 'wrong_code') && setCode('') },
    );
  }

  function changeCode(enteredCode: string): void {
    if (verifyCode.isPending || enteredCode === code) return;
    setCode(enteredCode);
    if (enteredCode.length === CODE_LENGTH) submit(enteredCode);
    else verifyCode.reset();
  }

  return (
    <>
      <StepHeading title={t('code.title')} message={t('code.message', { email })} />
      <CodeField
        code={code}
        error={error ? getErrorMessage(error) : undefined}
        onChange={changeCode}
      />
      <Column gap="xs">
        <Button
          label={t('code.submit')}
          disabled={code.length < CODE_LENGTH}
          loading={verifyCode.isPending}
          onPress={() => submit(code)}
        />
        <Row justify="space-around" wrap>
          <Button compact variant="text" label={t('code.changeEmail')} onPress={onChangeEmail} />
          <ResendButton
            key={resendAt}
            resendAt={resendAt}
            loading={sendCode.isPending}
            onPress={() => sendCode.mutate(email)}
          />
        </Row>
      </Column>
    </>
  );
}
