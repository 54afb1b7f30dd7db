import { array, boolean, type InferType, lazy, mixed, number, object, string } from 'yup';
import type { ParkCondition } from '@/lib/api/conditions';
import type { FlagReason } from '@/lib/api/contributions';
import type { ParkDetail } from '@/lib/api/parks';
import type { Coordinates } from '@/lib/geo/distance';
import { i18n } from '@/lib/i18n';
import { createTextSchema } from '@/lib/validation';

/** In code points, as on the server. */
export const textLimits = {
  review: { min: 10, max: 1000 },
  conditionNote: { max: 140 },
  parkName: { min: 2, max: 80 },
  parkNote: { max: 200 },
  moderationNote: { max: 300 },
} as const;

type TextLimits = Parameters<typeof createTextSchema>[0];

function createChoiceSchema<Value extends string>() {
  return mixed<Value>().required(() => i18n.t('community:validation.choice'));
}

function createNullableChoiceSchema<Value extends string>() {
  return mixed<Value>().nullable().defined();
}

export const reviewSchema = object({
  stars: number()
    .defined()
    .min(1, () => i18n.t('community:validation.stars')),
  text: createTextSchema(textLimits.review),
});

export const conditionSchema = object({
  crowd: createChoiceSchema<ParkCondition['crowd']>(),
  vibe: createChoiceSchema<ParkCondition['vibe']>(),
  surface: createChoiceSchema<ParkCondition['surface']>(),
  note: createTextSchema(textLimits.conditionNote),
});

export const flagSchema = object({
  reason: createChoiceSchema<FlagReason>(),
  note: createTextSchema(textLimits.moderationNote).when('reason', ([reason], schema) =>
    reason === 'other' ? createTextSchema({ ...textLimits.moderationNote, min: 1 }) : schema,
  ),
});

export function createReasonSchema(isRequired: boolean) {
  return object({
    reason: createTextSchema({ ...textLimits.moderationNote, min: isRequired ? 1 : 0 }),
  });
}

/** The form of Submit Park and of Suggest an edit. Only the latter shows `note`. */
export const parkSchema = object({
  name: createTextSchema(textLimits.parkName),
  pin: mixed<Coordinates>().required(() => i18n.t('community:validation.pin')),
  surface: createNullableChoiceSchema<NonNullable<ParkDetail['surface']>>(),
  features: array(mixed<ParkDetail['features'][number]>().defined()).defined(),
  admission: createNullableChoiceSchema<NonNullable<ParkDetail['admission']>>(),
  admissionNote: createTextSchema(textLimits.parkNote),
  hoursNote: createTextSchema(textLimits.parkNote),
  kidFriendly: boolean().nullable().defined(),
  indoor: boolean().nullable().defined(),
  lit: boolean().nullable().defined(),
  note: createTextSchema(textLimits.moderationNote),
});

/** Imported text may exceed the limits, so text that the rider left as it was is not checked. */
export function createEditSchema(initial: ParkValues) {
  const createChangedTextSchema = (
    name: 'name' | 'admissionNote' | 'hoursNote',
    limits: TextLimits,
  ) => lazy((text) => (text === initial[name] ? string().defined() : createTextSchema(limits)));
  return parkSchema.shape({
    name: createChangedTextSchema('name', textLimits.parkName),
    admissionNote: createChangedTextSchema('admissionNote', textLimits.parkNote),
    hoursNote: createChangedTextSchema('hoursNote', textLimits.parkNote),
  });
}

export type ConditionValues = InferType<typeof conditionSchema>;
export type ParkValues = InferType<typeof parkSchema>;
