import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { usePerformAction } from '@/hooks/community/useModeration';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { ActionRequest } from '@/lib/api/moderation';
import { triggerHaptic } from '@/lib/haptics';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { type Confirmation, DecisionSheet } from './DecisionSheet';

export interface Decisions {
  /** Acts at once. */
  perform: (request: ActionRequest) => void;
  /** Asks first, and takes a reason where one applies. */
  confirm: (confirmation: Confirmation) => void;
  pendingRequest: ActionRequest | undefined;
}

/**
 * A moderator's actions on one screen; render `sheet` once. `onDecided` runs when the item no
 * longer needs a decision, including when another moderator was first.
 */
export function useDecisions(onDecided?: () => void) {
  const { t } = useTranslation('community');
  const showToast = useToast();
  const action = usePerformAction();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function finishDecision() {
    setConfirmation(null);
    onDecided?.();
  }

  function perform(request: ActionRequest) {
    action.mutate(request, {
      onSuccess() {
        triggerHaptic('success');
        showToast(t(`moderation.results.${request.type}`));
        finishDecision();
      },
      onError(error) {
        const isObsolete = hasErrorCode(error, 'already_moderated', 'not_found');
        if (isObsolete || !confirmation) showToast(getErrorMessage(error), 'error');
        if (isObsolete) finishDecision();
      },
    });
  }

  const decisions: Decisions = {
    perform,
    confirm(next) {
      action.reset();
      setConfirmation(next);
    },
    pendingRequest: action.isPending ? action.variables : undefined,
  };
  const sheet = confirmation && (
    <DecisionSheet
      confirmation={confirmation}
      loading={action.isPending}
      error={action.error}
      onConfirm={perform}
      onClose={() => setConfirmation(null)}
    />
  );
  return { decisions, sheet };
}
