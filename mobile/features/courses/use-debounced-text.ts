import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/** Returns `text`, trimmed, once typing has paused. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText.trim();
}
