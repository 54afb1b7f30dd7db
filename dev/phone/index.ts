import { nativeDependencies } from '@/nativeDependencies';
import { registerApp } from '@/registerApp';
import { fakeBilling } from '../fakeBilling';

registerApp({ ...nativeDependencies, billing: fakeBilling });
