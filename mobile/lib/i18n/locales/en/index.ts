export { common } from './common';
export { errors } from './errors';
export { location } from './location';
