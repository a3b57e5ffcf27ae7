export { SupportSync, useUnreadReplyCount } from './queries';
export { SupportRow } from './SupportRow';
export { SupportScreen } from './SupportScreen';
