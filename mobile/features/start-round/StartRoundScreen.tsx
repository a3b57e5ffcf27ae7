import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  Banner,
  Header,
  QueryView,
  Screen,
  ScreenScroll,
  SkeletonList,
  SwitchRow,
} from '@/components/ui';
import { useCourse } from '@/features/courses';
import { CourseDownloadRow, useCoursePackage } from '@/features/downloads';
import { takeReservedCode } from '@/features/invitations';
import { LocationPrompt } from '@/features/location';
import { startRound, useActiveRound } from '@/features/rounds';
import { updateSettings, useSettings } from '@/features/settings';
import { useCurrentUser } from '@/lib/api';
import { sumPar } from '@/lib/golf/layouts';
import type { Position } from '@/lib/golf/types';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { GuestFields } from './GuestFields';
import { PlanFields } from './PlanFields';
import { resolvePlan, type Course, type RoundChoices } from './round-plan';
import { StartButton } from './StartButton';

function Notices({ course }: { course: Course }) {
  const { t } = useTranslation('startRound');
  const activeRound = useActiveRound();
  const parHint = course.layouts.length === 0 ? ` ${t('scoreOnlyPars')}` : '';
  return (
    <>
      <LocationPrompt purpose="distances" />
      {activeRound && (
        <Banner
          tone="accent"
          title={t('active.title')}
          message={t('active.message', { courseName: activeRound.courseName })}
          action={{ label: t('active.resume'), onPress: () => router.replace('/round') }}
        />
      )}
      {!course.hasGpsMaps && (
        <Banner title={t('scoreOnlyTitle')} message={`${t('scoreOnlyMessage')}${parHint}`} />
      )}
    </>
  );
}

function StartRoundForm({ course }: { course: Course }) {
  const { t } = useTranslation('startRound');
  const user = useCurrentUser();
  const [choices, setChoices] = useState<RoundChoices>({ tee: useSettings.getState().lastTee });
  const [isCompetition, setIsCompetition] = useState(false);
  const [guestNames, setGuestNames] = useState<string[]>([]);
  const plan = resolvePlan(course, choices);
  const { layoutIds, layouts, holeCount, tee, startHole } = plan;

  async function start(position: Position): Promise<void> {
    const inviteCode = await takeReservedCode(user.id, course.id);
    const options = { layoutIds, tee, startHole, isCompetition, guestNames };
    await startRound({ ...options, course, position, inviteCode });
    updateSettings({ lastTee: choices.tee });
  }

  const par = layouts.reduce((sum, layout) => sum + sumPar(layout), 0);
  const subtitle = joinDetails(
    course.name,
    t('holeCount', { holeCount }),
    par > 0 && t('par', { par }),
  );
  return (
    <Screen
      header={<Header title={t('title')} subtitle={subtitle} />}
      footer={<StartButton course={course} onStart={start} />}
    >
      <ScreenScroll>
        <Notices course={course} />
        <PlanFields
          course={course}
          plan={plan}
          onChange={(change) => setChoices({ ...choices, ...change })}
        />
        <GuestFields course={course} guestNames={guestNames} onChange={setGuestNames} />
        <SwitchRow
          icon="trophy-outline"
          title={t('competition')}
          subtitle={t('competitionHint')}
          value={isCompetition}
          onChange={setIsCompetition}
        />
        {course.hasGpsMaps && <CourseDownloadRow courseId={course.id} />}
      </ScreenScroll>
    </Screen>
  );
}

/** Offline, either the cached or the downloaded copy can have outdated pars and layouts. */
function selectNewerCourse(cached: Course, downloaded: Course | undefined): Course {
  return downloaded && downloaded.version > cached.version ? downloaded : cached;
}

export function StartRoundScreen() {
  const { t } = useTranslation('startRound');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCourse(id);
  // This also fetches the package that Hole View is about to need.
  const { coursePackage } = useCoursePackage(id);
  return (
    <QueryView
      query={query}
      fallbackData={coursePackage?.course}
      skeleton={<SkeletonList count={5} height={sizes.emblem} />}
      renderFrame={(state) => (
        <Screen header={<Header title={t('title')} />}>
          <ScreenScroll>{state}</ScreenScroll>
        </Screen>
      )}
    >
      {(course) => <StartRoundForm course={selectNewerCourse(course, coursePackage?.course)} />}
    </QueryView>
  );
}
