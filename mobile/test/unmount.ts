import { cleanupAsync } from '@testing-library/react-native/pure';

// Testing Library's own hook waits for the event loop before it unmounts, so a response or timer
// could update the tree outside `act`. Hooks run in order, so this module is imported before it.
afterEach(cleanupAsync);
