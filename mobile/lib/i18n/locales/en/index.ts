export { common } from './common';
export { downloads } from './downloads';
export { errors } from './errors';
export { green } from './green';
export { location } from './location';
