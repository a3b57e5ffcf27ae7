import { StyleSheet } from 'react-native';

import { Button, Column, Divider, ErrorText, Row, Text } from '@/components/ui';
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
      {error && <ErrorText message={getErrorMessage(error)} />}
      {outcome && outcome !== 'signedIn' && <ErrorText message={t(`kakao.${outcome}`)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: KAKAO_YELLOW, borderColor: KAKAO_YELLOW },
});
