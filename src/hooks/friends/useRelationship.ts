import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { isNetworkError } from '@/lib/api/ApiError';
import { friendsApi, type Relationship, type RiderListItem } from '@/lib/api/friends';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { friendQueryKeys } from './friendQueryKeys';

/** What each action normally leads to; shown until the server answers. */
const EXPECTED_RELATIONSHIPS = {
  sendRequest: 'request_sent',
  cancelRequest: 'none',
  acceptRequest: 'friend',
  declineRequest: 'none',
  removeFriend: 'none',
} as const satisfies Record<string, Relationship>;

type RelationshipAction = keyof typeof EXPECTED_RELATIONSHIPS;

/** The viewer's relationship to `rider`. A change shows at once and reverts if it fails. */
export function useRelationship(rider: RiderListItem) {
  const { t } = useTranslation('friends');
  const queryClient = useQueryClient();
  const showToast = useToast();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: RelationshipAction) => friendsApi[action](rider.id),
    // Quick changes reach the server in order.
    scope: { id: `relationship-${rider.id}` },
    // Returning the refetch keeps the mutation pending until `rider` holds the new relationship.
    onSuccess({ relationship }, action) {
      const isFriend = relationship === 'friend';
      if (isFriend) showToast(t('actions.accepted', { handle: rider.handle }));
      // A friendship also changes the feed, the leaderboards and the park filters.
      const isFriendshipChanged = isFriend || action === 'removeFriend';
      return queryClient.invalidateQueries({
        queryKey: isFriendshipChanged ? undefined : friendQueryKeys.riders,
      });
    },
    onError(error) {
      showToast(getErrorMessage(error), 'error');
      if (!isNetworkError(error)) {
        void queryClient.invalidateQueries({ queryKey: friendQueryKeys.riders });
      }
    },
  });

  const relationship: Relationship = isPending
    ? EXPECTED_RELATIONSHIPS[variables]
    : rider.relationship;
  return { relationship, changeRelationship: mutate };
}

export type RelationshipControl = ReturnType<typeof useRelationship>;
