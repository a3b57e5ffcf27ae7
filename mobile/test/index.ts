export { FakeApiError } from '../../dev/fakes/api-server';
export { addCleanup } from './cleanup';
export { createUser } from './factories/user';
export { createFakeServices, type FakeServices } from './fake-services';
export { createTestApp, TEST_TOKEN, type TestApp } from './test-app';
