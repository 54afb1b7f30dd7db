import { cleanupAsync } from '@testing-library/react-native/pure';

// Testing Library's own hook first yields to the event loop, where a timer of the finished test
// would update its tree outside act(). Import this file first, so that this hook runs first.
afterEach(cleanupAsync);
