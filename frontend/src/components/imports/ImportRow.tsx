import { getCountOptions } from '../../utils/plurals';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { ContactImportSummary } from '../../services/generated/api';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { getImportRoute } from './importData';

export function ImportRow({ summary }: { summary: ContactImportSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, status, fileName, createdAt, createdCount } = summary;
  const state = status === 'ready' || status === 'failed' ? status : 'running';
  const tone = ({ ready: 'success', failed: 'warning', running: 'info' } as const)[state];
  return (
    <ListRow
      leading={<IconTile icon="file-document-outline" tone="neutral" />}
      title={fileName}
      subtitle={joinDetails(
        formatDay(createdAt),
        t('imports.addedCount', getCountOptions(createdCount)),
      )}
      trailing={<Pill tone={tone} label={t(`imports.states.${state}`)} />}
      onPress={() => navigation.navigate(getImportRoute(summary), { id })}
    />
  );
}
