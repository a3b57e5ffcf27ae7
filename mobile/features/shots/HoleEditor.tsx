import { Column, EmptyState, Header, IconButton, Row, Screen, ScreenScroll } from '@/components/ui';
import { useCoursePackage } from '@/features/downloads';
import { findHoleMap } from '@/features/hole-map';
import type { Round, RoundHole } from '@/features/rounds';
import { joinDetails, useTranslation } from '@/lib/i18n';

import { EditorControls } from './EditorControls';
import { EditorFallback } from './EditorFallback';
import { EditorMap } from './EditorMap';
import { findShotTarget } from './shot-target';
import { useRoundPins } from './use-round-pins';
import { useShotEditor } from './use-shot-editor';

interface HoleEditorProps {
  round: Round;
  hole: RoundHole;
  onChangeHole: (hole: number) => void;
}

function EditorHeader({ round, hole, onChangeHole }: HoleEditorProps) {
  const { t } = useTranslation(['shots', 'holeView']);
  const index = round.playOrder.indexOf(hole.number);
  const [previous, next] = [round.playOrder[index - 1], round.playOrder[index + 1]];
  const actions = (
    <Row gap="xs">
      <IconButton
        icon="caret-back"
        label={t('holeView:previousHole')}
        disabled={!previous}
        onPress={() => previous && onChangeHole(previous)}
      />
      <IconButton
        icon="caret-forward"
        label={t('holeView:nextHole')}
        disabled={!next}
        onPress={() => next && onChangeHole(next)}
      />
    </Row>
  );
  return (
    <Header
      title={t('hole', { hole: hole.number })}
      subtitle={joinDetails(t('title'), t('holeView:par', { par: hole.par }))}
      actions={actions}
    />
  );
}

/** Give it a `key` per hole, so that the camera and the selection are reset. */
export function HoleEditor(props: HoleEditorProps) {
  const { round, hole } = props;
  const { t } = useTranslation('shots');
  const { coursePackage, error, refetch } = useCoursePackage(round.courseId);
  const pins = useRoundPins(round);
  const editor = useShotEditor(round, hole.number);
  const holeMap = findHoleMap(coursePackage, hole);
  const target = holeMap && findShotTarget(holeMap, editor.shots.at(-1), pins);

  function renderContent() {
    if (coursePackage && holeMap && target) {
      return (
        <EditorMap
          editor={editor}
          holeMap={holeMap}
          target={target}
          attribution={coursePackage.course.attribution}
        />
      );
    }
    if (coursePackage) {
      return (
        <ScreenScroll>
          <EmptyState
            icon="map-outline"
            title={t('editor.unmappedTitle')}
            message={t('editor.unmappedMessage')}
          />
        </ScreenScroll>
      );
    }
    return <EditorFallback error={error} onRetry={() => void refetch()} />;
  }

  const addShot =
    holeMap && target && (() => editor.addNextShot(holeMap.geometry, target.position));
  const footer = (addShot || editor.selectedShot) && (
    <EditorControls round={round} editor={editor} onAdd={addShot} />
  );
  return (
    <Screen header={<EditorHeader {...props} />} footer={footer}>
      <Column fill>{renderContent()}</Column>
    </Screen>
  );
}
