import { useTranslation } from 'react-i18next';
import type { Choice } from '@/components/ui';
import { PARK_FEATURES, PARK_SURFACES } from '@/lib/parks/attributes';

const ADMISSIONS = ['free', 'paid'] as const;

/** The labelled values of each fact of a park that a rider chooses from a list. */
export function useFactChoices() {
  const { t } = useTranslation(['community', 'explore']);
  const yesOrNo: Choice<boolean>[] = [
    { value: true, label: t('facts.yes') },
    { value: false, label: t('facts.no') },
  ];
  return {
    surface: PARK_SURFACES.map((value) => ({ value, label: t(`explore:surfaces.${value}`) })),
    features: PARK_FEATURES.map((value) => ({ value, label: t(`explore:features.${value}`) })),
    admission: ADMISSIONS.map((value) => ({ value, label: t(`explore:admissions.${value}`) })),
    kidFriendly: yesOrNo,
    indoor: yesOrNo,
    lit: yesOrNo,
  };
}
