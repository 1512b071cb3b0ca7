export { api } from './endpoints';
export { ApiError, hasStatus, isTemporary, UnreachableError } from './errors';
export { serverUrl } from './serverUrl';
