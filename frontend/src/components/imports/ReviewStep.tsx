import { getCountOptions } from '../../utils/plurals';
import { MAX_TAG_LENGTH } from '../tags/TagPicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { TabStrip } from '../common/TabStrip';
import { Text } from '../common/Text';
import { OutlinedInput } from '../form/OutlinedInput';
import { ColumnMapping } from './ColumnMapping';
import { DealAssignments } from './DealAssignments';
import { DealPreviewRow } from './DealPreviewRow';
import { EncodingStep } from './EncodingStep';
import { FormatQuestions, hasOpenQuestion } from './FormatQuestions';
import { type ImportOptions, type ImportStepProps, isDealImport } from './importData';
import { PreviewRow } from './PreviewRow';
import { useImportRequests } from './useImportRequests';

type Tab = 'preview' | 'columns' | 'stages';

export function ReviewStep({ job }: ImportStepProps) {
  const { t } = useTranslation();
  const { showError, showMessage } = useFeedback();
  const { isRunning, runAction } = useOnlineAction();
  const { previewImport, startImport } = useImportRequests(job);
  // The start sends every choice again, so that it does not depend on a preview's success.
  const [options, setOptions] = useState<ImportOptions>({});
  const [hasStarted, setHasStarted] = useState(false);
  const mapping = options.mapping ?? job.mapping;
  const hasFields = Object.values(mapping).some(Boolean);
  const [tab, setTab] = useState<Tab>(hasFields ? 'preview' : 'columns');
  const [isChoosingEncoding, setIsChoosingEncoding] = useState(false);
  const isDeals = isDealImport(job);
  const unusedCount = job.columns.filter(
    ({ name, samples }) => samples[0] && !mapping[name],
  ).length;
  const unmatchedCount = isDeals
    ? [...job.stages, ...job.owners].filter(({ id }) => !id).length
    : 0;
  const tabs: Tab[] = isDeals ? ['preview', 'columns', 'stages'] : ['preview', 'columns'];

  function changeOptions(changes: ImportOptions): void {
    setOptions({ ...options, ...changes });
    previewImport(changes).catch(showError);
  }

  async function submitImport(): Promise<void> {
    if (hasOpenQuestion(job, options)) {
      setTab('preview');
      showMessage(t('imports.answerFirst'));
    } else {
      setHasStarted(await runAction(() => startImport(options)));
    }
  }

  const renderNotice = (message: string, targetTab: Tab) => (
    <Notice
      message={message}
      action={{ label: t('imports.check'), onPress: () => setTab(targetTab) }}
    />
  );

  if (isChoosingEncoding) {
    return <EncodingStep job={job} onClose={() => setIsChoosingEncoding(false)} />;
  }
  return (
    <Screen
      title={t('imports.review')}
      subtitle={job.fileName}
      actions={[
        job.encodingSamples.length > 0 && {
          icon: 'translate',
          label: t('imports.encoding'),
          onPress: () => setIsChoosingEncoding(true),
        },
      ]}
      footer={
        <Button
          label={t('imports.start', getCountOptions(job.rowCount))}
          disabled={!hasFields}
          isLoading={isRunning || hasStarted}
          style={layout.fill}
          onPress={() => void submitImport()}
        />
      }
    >
      <TabStrip
        options={tabs.map((value) => ({ value, label: t(`imports.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'columns' && (
        <ScrollContent>
          <Notice message={t('imports.columnsHelp')} />
          <ColumnMapping
            {...{ job, mapping }}
            // Another column can hold other stages and owners. The server keeps those that remain.
            onChange={(changed) => changeOptions({ mapping: changed, stageIds: {}, ownerIds: {} })}
          />
        </ScrollContent>
      )}
      {tab === 'stages' && isDeals && (
        <ScrollContent>
          <DealAssignments {...{ job, options }} onChange={changeOptions} />
        </ScrollContent>
      )}
      {tab === 'preview' && (
        <ScrollContent>
          <FormatQuestions {...{ job, options }} onChange={changeOptions} />
          {unmatchedCount > 0 &&
            renderNotice(t('imports.deals.unmatched', getCountOptions(unmatchedCount)), 'stages')}
          {unusedCount > 0 &&
            renderNotice(t('imports.unusedColumns', getCountOptions(unusedCount)), 'columns')}
          {!isDeals && (
            <OutlinedInput
              label={t('imports.tag')}
              value={options.tag ?? ''}
              autoCapitalize="none"
              maxLength={MAX_TAG_LENGTH}
              onChangeText={(tag) => setOptions({ ...options, tag })}
            />
          )}
          <Section title={t('imports.firstRows')}>
            <Card>
              {isDeals
                ? job.preview.map((row) => <DealPreviewRow key={row.line} row={row} />)
                : job.preview.map((row) => <PreviewRow key={row.line} row={row} />)}
            </Card>
          </Section>
          <Text variant="secondary" isCentered>
            {t(isDeals ? 'imports.deals.matchingHelp' : 'imports.matchingHelp')}
          </Text>
        </ScrollContent>
      )}
    </Screen>
  );
}
