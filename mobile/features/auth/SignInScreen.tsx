import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Card, Screen, ScreenScroll } from '@/components/ui';
import { useConnection, useSessionStatus } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { radii, spacing } from '@/lib/theme';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import type { SentCode } from './queries';
import { SignInHero } from './SignInHero';

export function SignInScreen({ footer }: { footer: ReactNode }) {
  const { t } = useTranslation('auth');
  const { session } = useConnection();
  const isExpired = useSessionStatus() === 'expired';
  const [email, setEmail] = useState(() => (isExpired && session.getState().user?.email) || '');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  return (
    <Screen>
      <ScreenScroll contentContainerStyle={styles.content}>
        <SignInHero />
        {isExpired && !sentCode && <Banner message={t('expired')} />}
        <Card style={styles.card}>
          {sentCode ? (
            <CodeStep
              sentCode={sentCode}
              onResent={setSentCode}
              onChangeEmail={() => setSentCode(null)}
            />
          ) : (
            <EmailStep email={email} onChangeEmail={setEmail} onSent={setSentCode} />
          )}
        </Card>
        {!sentCode && footer}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  card: { borderRadius: radii.lg, padding: spacing.gutter, gap: spacing.lg },
});
