import { getCountOptions } from '../../utils/plurals';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { ImportRowError } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { PagedList } from '../common/PagedList';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { ImportCounts } from './ImportCounts';
import { createCompleteList, type ImportStepProps, isDealImport } from './importData';
import { RowError } from './RowError';

const renderError = (error: ImportRowError & { id: string }) => <RowError {...error} />;

interface ResultStepProps extends ImportStepProps {
  title: string;
  onRefresh(): Promise<unknown>;
}

export function ResultStep({ job, title, onRefresh }: ResultStepProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fileName, status, failureMessage, errors, skippedCount, rowCount } = job;
  const isIncomplete = status === 'failed' || skippedCount === rowCount;
  const outcome: EmptyStateProps = {
    icon: isIncomplete ? 'alert-outline' : 'check',
    tone: isIncomplete ? 'warning' : 'success',
    title: t(isIncomplete ? 'imports.incomplete' : 'imports.finished'),
    message: failureMessage || undefined,
  };
  const summary = (
    <>
      <EmptyState isCompact {...outcome} />
      <ImportCounts job={job} />
    </>
  );
  const rows = errors.map((error) => ({ ...error, id: String(error.line) }));
  const isTruncated = rows.length < skippedCount;
  const truncationText = t('imports.errorsTruncated', getCountOptions(rows.length));
  const isDeals = isDealImport(job);
  const helpText = t(isDeals ? 'imports.deals.errorsHelp' : 'imports.errorsHelp');
  return (
    <Screen
      title={title}
      subtitle={fileName}
      footer={
        <Button
          label={t(isDeals ? 'imports.deals.view' : 'imports.viewContacts')}
          style={layout.fill}
          onPress={() => navigation.popTo('Tabs', { screen: isDeals ? 'Deals' : 'Contacts' })}
        />
      }
    >
      {rows.length === 0 ? (
        <ScrollContent>{summary}</ScrollContent>
      ) : (
        <PagedList
          list={createCompleteList(rows, onRefresh)}
          renderRow={renderError}
          empty={outcome}
          header={
            <>
              {summary}
              <Section title={t('imports.errorsTitle')}>
                <Notice message={isTruncated ? `${truncationText} ${helpText}` : helpText} />
              </Section>
            </>
          }
        />
      )}
    </Screen>
  );
}
