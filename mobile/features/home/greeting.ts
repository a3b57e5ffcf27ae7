const FIRST_MORNING_HOUR = 4;
const FIRST_AFTERNOON_HOUR = 12;
const FIRST_EVENING_HOUR = 18;

export function getTimeOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < FIRST_MORNING_HOUR || hour >= FIRST_EVENING_HOUR) return 'evening';
  return hour < FIRST_AFTERNOON_HOUR ? 'morning' : 'afternoon';
}
