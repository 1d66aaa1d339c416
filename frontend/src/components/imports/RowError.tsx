import { useTranslation } from 'react-i18next';

import type { ImportRowError } from '../../services/generated/api';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function RowError({ line, message }: ImportRowError) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="alert-circle-outline" tone="error" />}
      title={t('imports.line', { line })}
      subtitle={message}
      subtitleLines={0}
    />
  );
}
