import type { FlagReason, FlagTargetType } from '@/lib/api/contributions';

export const FLAG_REASONS: Record<FlagTargetType, readonly FlagReason[]> = {
  park: ['closed', 'duplicate', 'wrong_details', 'other'],
  review: ['spam', 'abuse', 'misleading', 'privacy', 'other'],
  photo: ['inappropriate', 'privacy', 'spam', 'misleading', 'other'],
  condition: ['misleading', 'abuse', 'privacy', 'spam', 'other'],
  user: ['abuse', 'impersonation', 'inappropriate', 'spam', 'other'],
};
