import type { ReactNode } from 'react';

import { Column, SectionTitle } from '@/components/ui';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column>
      <SectionTitle title={title} />
      <Column gap="sm">{children}</Column>
    </Column>
  );
}
