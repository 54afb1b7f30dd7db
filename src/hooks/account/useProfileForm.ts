import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type DefaultValues, useForm } from 'react-hook-form';
import { hasErrorCode } from '@/lib/api/ApiError';
import { accountApi } from '@/lib/api/account';
import { type ProfileValues, profileSchema } from '@/lib/auth/profileSchema';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { meQueryKey } from './useMe';

/** The form behind Profile Setup and Edit Profile. */
export function useProfileForm(defaultValues: DefaultValues<ProfileValues>) {
  const queryClient = useQueryClient();
  const form = useForm<ProfileValues>({
    resolver: yupResolver(profileSchema),
    defaultValues,
    mode: 'onTouched',
  });

  const save = useMutation({
    mutationFn: ({ homeState, homeCity, ...profile }: ProfileValues) =>
      accountApi.saveProfile({
        ...profile,
        homeStateId: homeState?.id ?? null,
        homeCityId: homeCity?.id ?? null,
      }),
    onSuccess(user) {
      queryClient.setQueryData(meQueryKey, user);
      // The handle and home appear in leaderboards, reviews and the feed.
      void queryClient.invalidateQueries();
    },
    onError(error) {
      const field = hasErrorCode(error, 'handle_taken') ? 'handle' : 'root';
      form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
    },
  });

  return {
    form,
    submit: form.handleSubmit((values) => save.mutate(values)),
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    saveError: form.formState.errors.root?.message,
  };
}
