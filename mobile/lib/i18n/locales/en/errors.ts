/** User text by error code. */
export const errors = {
  network: 'Can’t reach the server. Check your connection and try again.',
  not_found: 'This is no longer available.',
  unknown: 'Something went wrong. Please try again.',
} as const;
