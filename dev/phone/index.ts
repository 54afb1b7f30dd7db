import { nativeDependencies } from '@/nativeDependencies';
import { registerApp } from '@/registerApp';

registerApp(nativeDependencies);
