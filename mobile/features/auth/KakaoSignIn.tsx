import { StyleSheet } from 'react-native';

import { Button, Column, Divider, Row, Text } from '@/components/ui';
import { getErrorMessage } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { KAKAO_YELLOW, ThemeProvider } from '@/lib/theme';

import { useIsKakaoAvailable, useKakaoSignIn } from './kakao';

/** Renders nothing unless the server has Kakao login configured. */
export function KakaoSignIn() {
  const { t } = useTranslation('auth');
  const isAvailable = useIsKakaoAvailable();
  const { mutate, isPending, data: outcome, error } = useKakaoSignIn();
  if (!isAvailable) return null;

  const isCancelled = outcome === 'cancelled';
  return (
    <Column gap="md">
      <Row gap="md">
        <Column fill>
          <Divider />
        </Column>
        <Text variant="small" color="textSecondary">
          {t('kakao.or')}
        </Text>
        <Column fill>
          <Divider />
        </Column>
      </Row>
      {/* Kakao's button is black on yellow in both themes. */}
      <ThemeProvider mode="dark">
        <Button
          icon="chatbubble"
          label={t('kakao.submit')}
          loading={isPending}
          style={styles.button}
          onPress={() => mutate()}
        />
      </ThemeProvider>
      {(error || isCancelled || outcome === 'failed') && (
        <Text role="alert" variant="caption" color={isCancelled ? 'textSecondary' : 'danger'}>
          {error ? getErrorMessage(error) : t(isCancelled ? 'kakao.cancelled' : 'kakao.failed')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: KAKAO_YELLOW, borderColor: KAKAO_YELLOW },
});
