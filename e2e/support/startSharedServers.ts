/** `npm run e2e:servers`: keeps the shared servers up, so that each test run starts sooner. */
import concurrently from 'concurrently';
import { SHARED_SERVERS } from './sharedServers';

concurrently(SHARED_SERVERS, { killOthersOn: 'failure' }).result.catch(() => {
  process.exitCode = 1;
});
