import { useMe } from '@/hooks/account/useMe';
import { TRICKS_BY_DISCIPLINE } from '@/lib/sessions/tricks';
import { useTrickHistories } from './useLog';

/** The rider's own tricks, most practised first, then common ones of their discipline. */
export function useTrickSuggestions(): string[] {
  const { discipline } = useMe();
  const ownTricks = useTrickHistories().data?.items.map(({ name }) => name) ?? [];
  return [...new Set([...ownTricks, ...TRICKS_BY_DISCIPLINE[discipline]])];
}
