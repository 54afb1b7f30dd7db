import { array, boolean, type InferType, mixed, number, object } from 'yup';
import type { ParkCondition } from '@/lib/api/conditions';
import type { FlagReason } from '@/lib/api/contributions';
import type { ParkDetail } from '@/lib/api/parks';
import type { Coordinates } from '@/lib/geo/distance';
import { i18n } from '@/lib/i18n';
import { textSchema } from '@/lib/validation';

/** In code points, as on the server. */
export const textLimits = {
  review: { min: 10, max: 1000 },
  conditionNote: { max: 140 },
  parkName: { min: 2, max: 80 },
  parkNote: { max: 200 },
  moderationNote: { max: 300 },
} as const;

function choiceSchema<Value extends string>() {
  return mixed<Value>().required(() => i18n.t('community:validation.choice'));
}

function unknownableSchema<Value extends string>() {
  return mixed<Value>().nullable().defined();
}

export const reviewSchema = object({
  stars: number()
    .defined()
    .min(1, () => i18n.t('community:validation.stars')),
  text: textSchema(textLimits.review),
});

export const conditionSchema = object({
  crowd: choiceSchema<ParkCondition['crowd']>(),
  vibe: choiceSchema<ParkCondition['vibe']>(),
  surface: choiceSchema<ParkCondition['surface']>(),
  note: textSchema(textLimits.conditionNote),
});

export const flagSchema = object({
  reason: choiceSchema<FlagReason>(),
  note: textSchema(textLimits.moderationNote).when('reason', ([reason], schema) =>
    reason === 'other' ? textSchema({ ...textLimits.moderationNote, min: 1 }) : schema,
  ),
});

export function createReasonSchema(isRequired: boolean) {
  return object({ reason: textSchema({ ...textLimits.moderationNote, min: isRequired ? 1 : 0 }) });
}

/** The form of Submit Park and of Suggest an edit. Only the latter shows `note`. */
export const parkSchema = object({
  name: textSchema(textLimits.parkName),
  pin: mixed<Coordinates>().required(() => i18n.t('community:validation.pin')),
  surface: unknownableSchema<NonNullable<ParkDetail['surface']>>(),
  features: array(mixed<ParkDetail['features'][number]>().defined()).defined(),
  admission: unknownableSchema<NonNullable<ParkDetail['admission']>>(),
  admissionNote: textSchema(textLimits.parkNote),
  hoursNote: textSchema(textLimits.parkNote),
  kidFriendly: boolean().nullable().defined(),
  indoor: boolean().nullable().defined(),
  lit: boolean().nullable().defined(),
  note: textSchema(textLimits.moderationNote),
});

export type ConditionValues = InferType<typeof conditionSchema>;
export type ParkValues = InferType<typeof parkSchema>;
