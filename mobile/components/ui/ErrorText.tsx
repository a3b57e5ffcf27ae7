import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

/** The reason that an input or an action was refused, shown beside it. */
export function ErrorText({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
