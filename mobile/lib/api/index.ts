export type { ApiClient } from './client';
export { getConnection, type Connection } from './connection';
export { ConnectionProvider } from './ConnectionProvider';
export { getErrorMessage } from './error-messages';
export { ApiError, hasErrorCode } from './errors';
export {
  useApi,
  useConnection,
  useCurrentUser,
  useIsOnline,
  useSessionStatus,
  useTopic,
} from './hooks';
export { PERSISTED_QUERY } from './query-client';
export { selectUserId } from './session';
export type { Credentials, Schemas, SocketEvent, User } from './types';
