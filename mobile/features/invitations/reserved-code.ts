// A code that is shared before its round starts is stored, because the system can close the app
// while the golfer is in the messenger.
import { hoursToMilliseconds } from 'date-fns';

import { createInviteCode } from '@/features/rounds';
import { createStoredValue, isString, type StoredValue } from '@/lib/storage';

const MAX_RESERVATION_AGE_MS = hoursToMilliseconds(7 * 24);

interface Reservation {
  code: string;
  reservedAtMs: number;
}

function getStoredReservation(userId: string, courseId: string): StoredValue<Reservation> {
  return createStoredValue({
    name: `invite-codes/${courseId}`,
    version: 1,
    userId,
    isValid: (value): value is Reservation => isString((value as Partial<Reservation>).code),
  });
}

async function readCode(stored: StoredValue<Reservation>): Promise<string | undefined> {
  const reservation = await stored.read();
  const isCurrent = reservation && Date.now() - reservation.reservedAtMs < MAX_RESERVATION_AGE_MS;
  return isCurrent ? reservation.code : undefined;
}

/** Resolves to the code that the user's next round at the course will have. */
export async function reserveCode(userId: string, courseId: string): Promise<string> {
  const stored = getStoredReservation(userId, courseId);
  const code = (await readCode(stored)) ?? createInviteCode();
  await stored.write({ code, reservedAtMs: Date.now() });
  return code;
}

/** Ends the reservation, because the server refuses a second round with the same code. */
export async function takeReservedCode(
  userId: string,
  courseId: string,
): Promise<string | undefined> {
  const stored = getStoredReservation(userId, courseId);
  const code = await readCode(stored);
  await stored.remove();
  return code;
}
