import { Column, Text } from '@/components/ui';

export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
    </Column>
  );
}
