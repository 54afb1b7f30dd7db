import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui';
import type { ActionRequest } from '@/lib/api/moderation';
import type { Confirmation } from './DecisionSheet';
import type { Decisions } from './useDecisions';

interface DecisionButtonProps extends Partial<ComponentProps<typeof Button>> {
  decisions: Decisions;
  request: ActionRequest;
  /** Without it, a press acts at once. */
  confirmation?: Omit<Confirmation, 'request'>;
}

/** One moderator action. In a wrapping row, buttons share the width. */
export function DecisionButton({
  decisions,
  request,
  confirmation,
  ...button
}: DecisionButtonProps) {
  const { t } = useTranslation('community');
  const { pendingRequest } = decisions;
  const isPending =
    pendingRequest?.targetId === request.targetId && pendingRequest.type === request.type;
  return (
    <Button
      size="small"
      variant="secondary"
      label={t(`moderation.actions.${request.type}`)}
      style={styles.button}
      {...button}
      loading={isPending && !confirmation}
      disabled={pendingRequest !== undefined}
      onPress={() =>
        confirmation ? decisions.confirm({ ...confirmation, request }) : decisions.perform(request)
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
