/** A `Date`, an ISO 8601 string or epoch milliseconds. */
export type Instant = Date | string | number;

interface LocalTime {
  /** `yyyy-MM-dd` */
  day: string;
  /** `HH:mm` */
  time: string;
  hour: number;
}

// Constructing a formatter is slow on Hermes, and a forecast converts 168 instants.
const formatters = new Map<string | undefined, Intl.DateTimeFormat>();

function getFormatter(timeZone: string | undefined): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  // The device's own zone can change while the app runs, so its formatter is not cached.
  if (timeZone) formatters.set(timeZone, formatter);
  return formatter;
}

/** Returns the calendar day and time of `instant` in the IANA `timeZone` (default: the device's). */
export function getLocalTime(instant: Instant, timeZone?: string): LocalTime {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}`, hour: Number(hour) };
}
