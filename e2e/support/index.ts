export { expect } from '@playwright/test';

export { getSpotPosition } from '../../dev/mobile/courses';
export { test } from './fixtures';
export { getGreenPath } from './courses';
export type { Phone } from './phone';
export * from './server';
