import { useTranslation } from 'react-i18next';

import { useDocumentDownload } from '../../hooks/useDocumentDownload';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const KINDS = ['invoices', 'payments', 'expenses'] as const;

export function CsvSection({ from, to }: { from: string; to: string }) {
  const { t } = useTranslation();
  const downloadDocument = useDocumentDownload();
  const { isRunning, runAction } = useOnlineAction();

  function shareCsv(kind: (typeof KINDS)[number]): void {
    const request = {
      url: '/finance/csv',
      params: { kind, from, to },
      name: `${kind}-${from}-${to}.csv`,
    };
    if (!isRunning) void runAction(() => downloadDocument(request));
  }

  return (
    <Section title={t('finance.report.accountant')}>
      <Card>
        {KINDS.map((kind) => (
          <ListRow
            key={kind}
            title={t(`finance.report.csv.${kind}`)}
            leading={<IconTile icon="file-table-outline" tone="success" />}
            trailing={<Icon name="tray-arrow-down" />}
            onPress={() => shareCsv(kind)}
          />
        ))}
      </Card>
    </Section>
  );
}
