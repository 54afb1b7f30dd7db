/** Serves the development sign-in provider on the port of OIDC_ISSUER. */
import { parseArgs } from 'node:util';
import { LOOPBACK_ADDRESS } from '../stack/environment';
import { exitWithMessage } from '../stack/exitWithMessage';
import { createProvider } from './provider';

const { host } = parseArgs({
  options: { host: { type: 'string', default: LOOPBACK_ADDRESS } },
}).values;
const issuer = process.env.OIDC_ISSUER ?? exitWithMessage('OIDC_ISSUER is not set.');

createProvider(issuer).listen(Number(new URL(issuer).port), host, () => {
  console.log(`Listening at ${issuer}`);
});
