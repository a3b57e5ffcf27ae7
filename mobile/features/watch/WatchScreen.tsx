import { router } from 'expo-router';

import {
  Badge,
  Card,
  Column,
  Divider,
  Header,
  openExternalUrl,
  QueryView,
  Screen,
  ScreenScroll,
  SectionTitle,
  SkeletonList,
  Text,
} from '@/components/ui';
import { canCoverRound, usePasses, WatchIllustration } from '@/features/passes';
import { useTranslation } from '@/lib/i18n';
import { useServices, type WatchStatus } from '@/lib/services';
import { sizes } from '@/lib/theme';
import { useNow } from '@/lib/use-now';
import { useWatchStatus } from '@/lib/use-watch-status';

import { SetupStep } from './SetupStep';

const PLAY_STORE_URL = 'https://play.google.com/store/apps/details?id=com.pinward.app';
const TIPS = ['start', 'holes', 'range', 'stop'] as const;

const BADGES = {
  connected: { tone: 'success', icon: 'bluetooth' },
  disconnected: { tone: 'warning', icon: 'bluetooth' },
  appMissing: { tone: 'warning', icon: 'download-outline' },
  notPaired: { tone: 'neutral', icon: 'watch-outline' },
  unsupported: { tone: 'neutral', icon: 'phone-portrait-outline' },
} as const;

export function WatchScreen() {
  const { t } = useTranslation('watch');
  const query = useWatchStatus();
  return (
    <Screen header={<Header title={t('title')} />}>
      <ScreenScroll onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<SkeletonList count={3} height={sizes.watchFace} />}>
          {(status) => (
            <>
              <StatusHeading status={status} />
              {status !== 'unsupported' && <SetupSteps status={status} />}
              {status !== 'unsupported' && <Tips />}
            </>
          )}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}

function StatusHeading({ status }: { status: WatchStatus }) {
  const { t } = useTranslation('watch');
  return (
    <Column align="center" gap="md">
      <WatchIllustration />
      <Column>
        <Badge label={t(`statuses.${status}.title`)} {...BADGES[status]} />
      </Column>
      <Text color="textSecondary" align="center">
        {t(`statuses.${status}.detail`)}
      </Text>
    </Column>
  );
}

function SetupSteps({ status }: { status: WatchStatus }) {
  const { t } = useTranslation(['watch', 'common']);
  const { locationProvider } = useServices();
  const passStatus = usePasses().status;
  const nowMs = useNow();
  const steps = [
    { key: 'pair', isDone: status !== 'notPaired', action: undefined },
    {
      key: 'install',
      isDone: status === 'connected' || status === 'disconnected',
      action: { label: t('openPlayStore'), onPress: () => void openExternalUrl(PLAY_STORE_URL) },
    },
    {
      key: 'pass',
      isDone: passStatus !== null && canCoverRound(passStatus, nowMs),
      action: { label: t('seePasses'), onPress: () => router.navigate('/passes') },
    },
    {
      key: 'battery',
      isDone: false,
      action: {
        label: t('common:openSettings'),
        onPress: () => void locationProvider.openSettings(),
      },
    },
  ] as const;
  return (
    <>
      <SectionTitle title={t('setUp')} />
      <Card>
        <Column gap="lg">
          {steps.map(({ key, ...step }, index) => (
            <SetupStep
              key={key}
              number={index + 1}
              title={t(`steps.${key}.title`)}
              detail={t(`steps.${key}.detail`)}
              {...step}
            />
          ))}
        </Column>
      </Card>
    </>
  );
}

function Tips() {
  const { t } = useTranslation('watch');
  return (
    <>
      <SectionTitle title={t('onTheCourse')} />
      <Card>
        <Column gap="md">
          {TIPS.map((key, index) => (
            <Column key={key} gap="md">
              {index > 0 && <Divider />}
              <Column gap="xxs">
                <Text variant="bodyStrong">{t(`tips.${key}.title`)}</Text>
                <Text variant="caption" color="textSecondary">
                  {t(`tips.${key}.detail`)}
                </Text>
              </Column>
            </Column>
          ))}
        </Column>
      </Card>
    </>
  );
}
