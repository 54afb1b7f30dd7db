import { createStore } from 'jotai';

/**
 * Holds the atoms that outlive a sign-out and that code outside React reads. Feature atoms use
 * the signed-in rider's own jotai Provider instead.
 */
export const deviceStore = createStore();
