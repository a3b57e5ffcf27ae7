/** User text by error code, in alphabetical order. */
export const errors = {
  conflict: 'This has changed in the meantime. Refresh and try again.',
  course_not_found: 'This course is no longer listed.',
  expired_code: 'This code has expired. Request a new one.',
  forbidden: 'You don’t have permission to do this.',
  invalid_request: 'Check what you entered and try again.',
  mail_unavailable: 'We couldn’t send the e-mail. Please try again in a moment.',
  network: 'Can’t reach the server. Check your connection and try again.',
  not_found: 'This is no longer available.',
  offline: 'You’re offline. Reconnect and try again.',
  rate_limited: 'Too many attempts. Wait a while and try again.',
  timeout: 'The server took too long to answer. Try again where the signal is stronger.',
  unauthenticated: 'You’ve been signed out. Please sign in again.',
  unavailable: 'Pinward is having trouble right now. Please try again in a moment.',
  unknown: 'Something went wrong. Please try again.',
  wrong_code: 'That code isn’t right. Check the latest e-mail.',
} as const;
