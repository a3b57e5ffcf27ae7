import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';

import { Button, Chip, ChipGroup, Row, SectionTitle, Text } from '@/components/ui';
import { useServices } from '@/lib/services';

import { fetchCourses, getSpotPosition, type DevHole, type Spot } from '../courses';
import { moveTo, walkHole } from './movement';

const SPOT_LABELS: [Spot, string][] = [
  ['tee', 'Tee'],
  ['fairway', 'Fairway'],
  ['green', 'Green'],
  ['offCourse', 'Away'],
];

// A store, because the panel unmounts whenever the drawer closes.
const useSelection = create(() => ({ courseIndex: 0, holeIndex: 0 }));

export function PositionPanel({ onWalk }: { onWalk: () => void }) {
  const { apiUrl } = useServices();
  const { courseIndex, holeIndex } = useSelection();
  const { data: courses = [], error } = useQuery({
    queryKey: ['courses'],
    queryFn: () => fetchCourses(apiUrl),
  });
  const holes = courses[courseIndex]?.holes ?? [];
  const hole = holes[holeIndex];
  if (!hole) return <Text color="textSecondary">{error?.message ?? 'No mapped course yet.'}</Text>;

  function selectHole(selection: { courseIndex: number; holeIndex: number }): void {
    useSelection.setState(selection);
    const selectedHole = courses[selection.courseIndex]?.holes[selection.holeIndex];
    if (selectedHole) moveTo(getSpotPosition(selectedHole.geometry, 'tee'));
  }

  function startWalk(startHole: DevHole): void {
    const nextHole = holes[holeIndex + 1];
    walkHole(startHole, nextHole);
    if (nextHole) useSelection.setState({ holeIndex: holeIndex + 1 });
    onWalk();
  }

  return (
    <>
      <SectionTitle title="Position" />
      <ChipGroup label="Course">
        {courses.map(({ id, name }, index) => (
          <Chip
            key={id}
            label={name}
            selected={index === courseIndex}
            onPress={() => selectHole({ courseIndex: index, holeIndex: 0 })}
          />
        ))}
      </ChipGroup>
      <ChipGroup label="Hole" selectedIndex={holeIndex}>
        {holes.map(({ layoutName, number }, index) => (
          <Chip
            key={index}
            label={`${layoutName} ${number}`}
            selected={index === holeIndex}
            onPress={() => selectHole({ courseIndex, holeIndex: index })}
          />
        ))}
      </ChipGroup>
      <Row gap="sm">
        {SPOT_LABELS.map(([spot, label]) => (
          <Chip
            key={spot}
            fill
            label={label}
            onPress={() => moveTo(getSpotPosition(hole.geometry, spot))}
          />
        ))}
      </Row>
      <Button
        compact
        variant="secondary"
        icon="walk"
        label="Walk the hole"
        onPress={() => startWalk(hole)}
      />
    </>
  );
}
