import { Badge, Card, Column, Divider, Icon, ProgressBar, Row, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/lib/i18n';
import { useNow } from '@/lib/use-now';

import { findValidPass, type ActivatedPass, type PassStatus } from './coverage';
import { usePassSummary } from './use-pass-summary';

export function PassStatusCard({ status }: { status: PassStatus }) {
  const { t } = useTranslation('passes');
  const nowMs = useNow();
  const validPass = findValidPass(status, nowMs);
  const summary = usePassSummary(status);
  const formatExpiry = useExpiryFormat();
  const { latestPass, unusedDayPassCount } = status;

  if (!validPass && unusedDayPassCount === 0) {
    const detail = latestPass ? t('endedAt', { time: formatExpiry(latestPass) }) : t('noPassHint');
    return (
      <Card>
        <PassLine title={t('noPass')} detail={detail} isOwned={false} />
      </Card>
    );
  }
  return (
    <Card emphasised>
      <Column gap="md">
        {validPass && (
          <Column gap="sm">
            <Row justify="space-between" wrap>
              <Text variant="label" color="textSecondary">
                {t(`plans.${validPass.type}.name`)}
              </Text>
              <Badge label={t('active')} tone="success" icon="checkmark" />
            </Row>
            <Text variant="numeral" color="accent">
              {summary}
            </Text>
            <ProgressBar label={t('remaining')} progress={getRemainingFraction(validPass, nowMs)} />
            <Text variant="caption" color="textSecondary">
              {t('endsAt', { time: formatExpiry(validPass) })}
            </Text>
          </Column>
        )}
        {validPass && unusedDayPassCount > 0 && <Divider />}
        {unusedDayPassCount > 0 && (
          <PassLine
            title={t('unusedCount', { count: unusedDayPassCount })}
            detail={t(validPass ? 'unusedKeptHint' : 'unusedHint')}
            isOwned
          />
        )}
      </Column>
    </Card>
  );
}

function PassLine({ title, detail, isOwned }: { title: string; detail: string; isOwned: boolean }) {
  return (
    <Row gap="md">
      <Icon name="ticket-outline" size="iconLarge" color={isOwned ? 'accent' : 'textSecondary'} />
      <Column fill gap="xxs">
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

function useExpiryFormat(): (pass: ActivatedPass) => string {
  const { formatDate, formatTime } = useFormat();
  return ({ expiresAt }) => `${formatDate(expiresAt, 'fullDate')} ${formatTime(expiresAt)}`;
}

function getRemainingFraction({ activatedAt, expiresAt }: ActivatedPass, nowMs: number): number {
  const expiresAtMs = Date.parse(expiresAt);
  return Math.min(1, (expiresAtMs - nowMs) / (expiresAtMs - Date.parse(activatedAt)));
}
