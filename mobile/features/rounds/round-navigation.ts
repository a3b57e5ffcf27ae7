import { router } from 'expo-router';

/** Removes the round's screens from the stack, so that they stop using GPS and memory. */
export function closeRoundScreens(): void {
  router.dismissTo('/');
}

export function openEndedRound(roundId: string): void {
  closeRoundScreens();
  router.push(`/rounds/${roundId}`);
}
