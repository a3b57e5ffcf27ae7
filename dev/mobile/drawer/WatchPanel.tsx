import { useStore } from 'zustand';

import { Button, Card, Chip, Row, SectionTitle, Text } from '@/components/ui';
import { getCurrentHole, getRound } from '@/features/rounds';

import { simulatedWatch } from '../services/watch';
import { updateSimulator, useSimulator } from '../simulator';
import { markShot, readPhoneMessage, requestStart } from './watch-actions';

const STATUSES = [
  { value: 'connected', label: 'Connected' },
  { value: 'disconnected', label: 'Disconnected' },
  { value: 'appMissing', label: 'No app' },
  { value: 'notPaired', label: 'No watch' },
  { value: 'unsupported', label: 'iPhone' },
] as const;

function describeMessages(payloads: Record<string, string>): string[] {
  const status = readPhoneMessage(payloads, 'status');
  const offer = readPhoneMessage(payloads, 'offer');
  const startResult = readPhoneMessage(payloads, 'startResult');
  const round = readPhoneMessage(payloads, 'round');
  const pinList = readPhoneMessage(payloads, 'pins');
  const receipt = readPhoneMessage(payloads, 'shotReceipt');
  const terrainCount = Object.keys(payloads).filter((topic) => topic.startsWith('terrain')).length;
  return [
    status && `status: signed in ${status.isSignedIn}, pass ${status.hasPass}`,
    offer && `offer: ${offer.course?.name ?? 'no course here'}`,
    startResult && `startResult: ${startResult.failure ?? 'started'}`,
    `round: ${round ? `${round.holes.length} holes, ${round.tee} tee, ${round.unit}` : 'none'}`,
    round && `terrain: ${terrainCount} holes`,
    pinList && `pins: ${pinList.pins.length}`,
    receipt && `shotReceipt: ${receipt.shotIds.length} stored`,
  ].filter((line) => line !== null);
}

export function WatchPanel() {
  const { watchStatus, position } = useSimulator();
  const payloads = useStore(simulatedWatch.watchInbox);
  const round = getRound(readPhoneMessage(payloads, 'round')?.id ?? '');
  return (
    <>
      <SectionTitle title="Watch" />
      <Row gap="sm" wrap role="radiogroup" aria-label="Watch">
        {STATUSES.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === watchStatus}
            onPress={() => updateSimulator({ watchStatus: value })}
          />
        ))}
      </Row>
      {(watchStatus === 'connected' || watchStatus === 'disconnected') && position && (
        <>
          <Card>
            <Text variant="captionStrong">Sent by the phone</Text>
            {describeMessages(payloads).map((line) => (
              <Text key={line} variant="caption" color="textSecondary">
                {line}
              </Text>
            ))}
          </Card>
          <Row gap="sm">
            <Button
              compact
              fill
              variant="neutral"
              label="Start on watch"
              onPress={() => requestStart(position)}
            />
            <Button
              compact
              fill
              variant="neutral"
              label="Mark watch shot"
              disabled={!round}
              onPress={() => round && markShot(round.id, getCurrentHole(round), position)}
            />
          </Row>
        </>
      )}
    </>
  );
}
