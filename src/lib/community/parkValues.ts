import type { ParkChanges } from '@/lib/api/contributions';
import type { ParkDetail } from '@/lib/api/parks';
import type { ParkValues } from './forms';

/** The facts that one tap answers, most useful first. */
const SINGLE_CHOICE_FACTS = ['surface', 'admission', 'kidFriendly', 'lit', 'indoor'] as const;

export type SingleChoiceFact = (typeof SINGLE_CHOICE_FACTS)[number];

export const EMPTY_PARK_VALUES: Omit<ParkValues, 'pin'> = {
  name: '',
  surface: null,
  features: [],
  admission: null,
  admissionNote: '',
  hoursNote: '',
  kidFriendly: null,
  indoor: null,
  lit: null,
  note: '',
};

export function getParkValues(park: ParkDetail): ParkValues {
  const { name, lat, lng, surface, features, admission, kidFriendly, indoor, lit } = park;
  return {
    name,
    pin: { lat, lng },
    surface,
    features,
    admission,
    admissionNote: park.admissionNote ?? '',
    hoursNote: park.hoursNote ?? '',
    kidFriendly,
    indoor,
    lit,
    note: '',
  };
}

/** The fields of `values` that differ from `initial`, so that an edit overwrites nothing else. */
export function getParkChanges(initial: ParkValues, values: ParkValues): ParkChanges {
  const { pin, features, note: _note, ...scalars } = values;
  const changedScalars = Object.entries(scalars).filter(
    ([name, value]) => value !== initial[name as keyof typeof scalars],
  );
  const isPinMoved = pin.lat !== initial.pin.lat || pin.lng !== initial.pin.lng;
  const areFeaturesChanged = [...features].sort().join() !== [...initial.features].sort().join();
  return {
    ...Object.fromEntries(changedScalars),
    ...(isPinMoved && pin),
    ...(areFeaturesChanged && { features }),
  };
}

export function listUnknownChoiceFacts(park: ParkDetail): SingleChoiceFact[] {
  return SINGLE_CHOICE_FACTS.filter((fact) => park[fact] === null);
}

export function countUnknownFacts(park: ParkDetail): number {
  const otherUnknowns = [park.features.length === 0, park.hoursNote === null];
  return listUnknownChoiceFacts(park).length + otherUnknowns.filter(Boolean).length;
}
