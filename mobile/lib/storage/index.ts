export { createPersistOptions } from './persist-options';
export { createStoredValue, type StoredValue } from './stored-value';
export { isString, isStringArray } from './type-guards';
export { clearUserData, discardClearedFiles, getUserDirectory } from './user-data';
export { useStoredValue } from './use-stored-value';
