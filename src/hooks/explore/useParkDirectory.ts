import { parksApi } from '@/lib/api/parks';

export function useParkDirectory() {
  return parksApi;
}
