import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { EmptyState } from '../common/EmptyState';

/** Fills the first column of a board that has no deals, or none that match its filters. */
export function EmptyBoard({ onClearFilters }: { onClearFilters: (() => void) | false }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return onClearFilters ? (
    <EmptyState
      isCompact
      icon="magnify"
      tone="neutral"
      title={t('common.noMatches')}
      action={{ variant: 'outlined', label: t('common.clearFilters'), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      isCompact
      icon="view-column-outline"
      title={t('deals.none')}
      message={t('deals.noneMessage')}
      action={{
        variant: 'outlined',
        icon: 'tray-arrow-down',
        label: t('imports.deals.title'),
        onPress: () => navigation.navigate('DealImportSource'),
      }}
    />
  );
}
