import { type InferType, mixed, object, string } from 'yup';
import type { Profile, User } from '@/lib/api/account';
import { i18n } from '@/lib/i18n';

export const DISCIPLINES = [
  'skateboard',
  'bmx',
  'inline',
  'scooter',
] as const satisfies Profile['discipline'][];

export const HANDLE_MAX_LENGTH = 20;
const HANDLE_MIN_LENGTH = 3;

const getLengthMessage = () =>
  i18n.t('account:form.handleLength', { min: HANDLE_MIN_LENGTH, max: HANDLE_MAX_LENGTH });

export const profileSchema = object({
  handle: string()
    // Keyboards append a space, and riders type the @ that they know from other apps.
    .transform((handle: string) => handle.trim().replace(/^@/, ''))
    .required(getLengthMessage)
    .matches(/^\w*$/, () => i18n.t('account:form.handleCharacters'))
    .min(HANDLE_MIN_LENGTH, getLengthMessage)
    .max(HANDLE_MAX_LENGTH, getLengthMessage),
  discipline: mixed<Profile['discipline']>().required(() =>
    i18n.t('account:form.disciplineRequired'),
  ),
  homeCountry: string().required(() => i18n.t('account:form.countryRequired')),
  homeState: mixed<NonNullable<User['homeState']>>().nullable().defined(),
  homeCity: mixed<NonNullable<User['homeCity']>>().nullable().defined(),
});

export type ProfileValues = InferType<typeof profileSchema>;
