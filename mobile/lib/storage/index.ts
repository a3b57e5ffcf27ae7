export { isString, isStringArray } from './checks';
export { createPersistOptions } from './persist-options';
export { createStoredValue, type StoredValue } from './stored-value';
export { clearUserData, discardClearedFiles, getUserDirectory } from './user-data';
export { useStoredValue } from './use-stored-value';
