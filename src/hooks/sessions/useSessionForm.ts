import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { array, boolean, type InferType, object, string } from 'yup';
import { MAX_NOTES_LENGTH } from '@/lib/sessions/limits';
import { createTextSchema } from '@/lib/validation';

const sessionSchema = object({
  notes: createTextSchema({ max: MAX_NOTES_LENGTH }),
  trickTags: array(string().required()).required(),
  isPrivate: boolean().required(),
  sharesPhotosWithPark: boolean().required(),
  /** Null until the rider changes the end time. */
  endedAt: string().nullable().defined(),
});

export type SessionFormValues = InferType<typeof sessionSchema>;

export function useSessionForm(details: Omit<SessionFormValues, 'endedAt'>) {
  return useForm<SessionFormValues>({
    resolver: yupResolver(sessionSchema),
    defaultValues: { ...details, endedAt: null },
    mode: 'onChange',
  });
}
