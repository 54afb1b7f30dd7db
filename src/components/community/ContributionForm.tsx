import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Banner, Button, FormScreen, UnsavedChangesGuard, useToast } from '@/components/ui';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

interface ContributionFormProps {
  title: string;
  action?: ReactNode;
  submitLabel: string;
  successMessage: string;
  isDirty: boolean;
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
  onSubmit: () => void;
  /** Replaces going back after a success. */
  onDone?: () => void;
  children: ReactNode;
}

/** A form that keeps its input after a failure, asks before it is left, and closes once sent. */
export function ContributionForm({
  submitLabel,
  successMessage,
  isDirty,
  mutation: { isPending, isSuccess, error },
  onSubmit,
  onDone,
  children,
  ...header
}: ContributionFormProps) {
  const navigation = useNavigation();
  const showToast = useToast();

  const handleSuccess = useEffectEvent(() => {
    showToast(successMessage);
    if (onDone) onDone();
    else navigation.goBack();
  });
  useEffect(() => {
    if (isSuccess) handleSuccess();
  }, [isSuccess]);

  return (
    <FormScreen
      {...header}
      header="close"
      footer={
        <>
          {error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null}
          <Button label={submitLabel} loading={isPending || isSuccess} onPress={() => onSubmit()} />
        </>
      }
    >
      {children}
      <UnsavedChangesGuard when={isDirty && !isSuccess} />
    </FormScreen>
  );
}
