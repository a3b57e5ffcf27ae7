import { useMutation } from '@tanstack/react-query';

import { Banner, Button, Card, Column, Sheet, Text } from '@/components/ui';
import { useApi } from '@/lib/api';
import { useLanguage, useTranslation } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { COMPACT_FONT_SCALE } from '@/lib/theme';

import { formatInviteCode } from './invite-code';

interface InviteSheetProps {
  code: string;
  courseName: string;
  /** Why partners cannot join yet. */
  notice?: string;
  onClose: () => void;
}

export function InviteSheet({ code, courseName, notice, onClose }: InviteSheetProps) {
  const { t } = useTranslation('invitations');
  const language = useLanguage();
  const { shareSheet } = useServices();
  // A messenger's crawler sends no language, so the link carries the one for its preview.
  const url = useApi().resolveUrl(`/invite/${code}?lang=${language}`);
  const message = t('share.text', { courseName, url, code: formatInviteCode(code) });
  const share = useMutation({
    mutationFn: () => shareSheet.shareText({ message, title: t('share.action') }),
    onSuccess: onClose,
  });
  return (
    <Sheet
      visible
      title={t('share.action')}
      subtitle={courseName}
      onClose={onClose}
      footer={
        <Button icon="share-outline" label={t('share.send')} onPress={() => share.mutate()} />
      }
    >
      <Text color="textSecondary">{t('share.message')}</Text>
      <Card emphasised>
        <Column gap="xs" align="center">
          <Text variant="label" color="textSecondary">
            {t('share.code')}
          </Text>
          <Text
            selectable
            variant="title"
            color="accent"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatInviteCode(code)}
          </Text>
        </Column>
      </Card>
      {notice ? <Banner message={notice} /> : null}
      {share.isError && <Banner tone="danger" message={t('share.failed')} />}
    </Sheet>
  );
}
