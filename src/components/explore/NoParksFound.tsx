import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { usePlaceMatches } from './usePlaceMatches';

interface NoParksFoundProps {
  query: string;
  hasFilters: boolean;
  /** The result came from the device, not from the server. */
  isStored: boolean;
  onClearFilters: () => void;
}

export function NoParksFound({ query, hasFilters, isStored, onClearFilters }: NoParksFoundProps) {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const places = usePlaceMatches(query);
  // The search names a country or a state, which the list's header offers.
  if (query && places.hasMatches && !hasFilters) return null;

  function getContent() {
    if (hasFilters) {
      return {
        message: isStored ? t('list.emptyStored') : t('list.emptyFilters'),
        actionLabel: t('list.clearFilters'),
        onAction: onClearFilters,
      };
    }
    if (isStored) {
      return {
        message: t('list.emptyStored'),
        actionLabel: t('list.offlineMaps'),
        onAction: () => navigation.navigate('OfflineMaps'),
      };
    }
    return {
      message: query ? t('list.emptySearch', { query }) : t('list.emptyPlace'),
      actionLabel: t('addPark'),
      onAction: () => navigation.navigate('SubmitPark'),
    };
  }

  return (
    <EmptyState
      title={t('list.emptyTitle')}
      sky="ocean"
      terrain="bank"
      icon={Search}
      {...getContent()}
    />
  );
}
