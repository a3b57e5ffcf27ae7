import { Button, Chip, Row, SectionTitle } from '@/components/ui';
import { useServices } from '@/lib/services';
import type { FakeBilling } from '@/test/fake-billing';

import { updateSimulator, useSimulator } from '../simulator';

const ANSWERS = ['purchased', 'pending', 'cancelled', 'refused', 'unavailable'] as const;

export function StorePanel() {
  const billing = useServices().billing as FakeBilling;
  const { storeAnswer, pendingPurchases } = useSimulator();
  return (
    <>
      <SectionTitle title="Store’s answer" />
      <Row gap="sm" wrap role="radiogroup" aria-label="Store’s answer">
        {ANSWERS.map((answer) => (
          <Chip
            key={answer}
            label={answer}
            selected={answer === storeAnswer}
            onPress={() => updateSimulator({ storeAnswer: answer })}
          />
        ))}
      </Row>
      {pendingPurchases.length > 0 && (
        <Button
          compact
          variant="neutral"
          label="Approve pending purchases"
          onPress={() => billing.approvePendingPurchases()}
        />
      )}
    </>
  );
}
