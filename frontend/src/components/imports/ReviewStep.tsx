import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { api } from '../../services/generated/api';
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
import { EncodingStep } from './EncodingStep';
import { describeCount, type ImportStepProps, type Mapping } from './importData';
import { PreviewRow } from './PreviewRow';

const MAX_TAG_LENGTH = 60;

export function ReviewStep({ contactImport }: ImportStepProps) {
  const { t } = useTranslation();
  const { id, fileName, rowCount, columns, preview, encodingSamples } = contactImport;
  const { showError } = useFeedback();
  const { isRunning, runAction } = useOnlineAction();
  const [previewImport] = api.useContactImportsPreviewCreateMutation();
  const [startImport, { isSuccess: hasStarted }] = api.useContactImportsStartCreateMutation();
  const [mapping, setMapping] = useState(contactImport.mapping);
  const [tag, setTag] = useState('');
  const hasFields = Object.values(mapping).some(Boolean);
  const [tab, setTab] = useState<'preview' | 'columns'>(hasFields ? 'preview' : 'columns');
  const [isChoosingEncoding, setIsChoosingEncoding] = useState(false);
  const unusedCount = columns.filter(({ name, samples }) => samples[0] && !mapping[name]).length;

  function changeMapping(newMapping: Mapping): void {
    setMapping(newMapping);
    previewImport({ id, importOptionsRequest: { mapping: newMapping } })
      .unwrap()
      .catch(showError);
  }

  if (isChoosingEncoding) {
    const closeStep = () => setIsChoosingEncoding(false);
    return <EncodingStep contactImport={contactImport} onClose={closeStep} />;
  }
  return (
    <Screen
      title={t('imports.review')}
      subtitle={fileName}
      actions={[
        encodingSamples.length > 0 && {
          icon: 'translate',
          label: t('imports.encoding'),
          onPress: () => setIsChoosingEncoding(true),
        },
      ]}
      footer={
        <Button
          label={t('imports.start', describeCount(rowCount))}
          disabled={!hasFields}
          isLoading={isRunning || hasStarted}
          style={layout.fill}
          onPress={() =>
            void runAction(() =>
              startImport({ id, importOptionsRequest: { mapping, tag } }).unwrap(),
            )
          }
        />
      }
    >
      <TabStrip
        options={[
          { value: 'preview', label: t('imports.preview') },
          { value: 'columns', label: t('imports.columns') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'columns' ? (
        <ScrollContent key="columns">
          <Notice message={t('imports.columnsHelp')} />
          <ColumnMapping columns={columns} mapping={mapping} onChange={changeMapping} />
        </ScrollContent>
      ) : (
        <ScrollContent key="preview">
          {unusedCount > 0 && (
            <Notice
              message={t('imports.unusedColumns', describeCount(unusedCount))}
              action={{ label: t('imports.check'), onPress: () => setTab('columns') }}
            />
          )}
          <OutlinedInput
            label={t('imports.tag')}
            value={tag}
            autoCapitalize="none"
            maxLength={MAX_TAG_LENGTH}
            onChangeText={setTag}
          />
          <Section title={t('imports.firstRows')}>
            <Card>
              {preview.map((row) => (
                <PreviewRow key={row.line} row={row} />
              ))}
            </Card>
          </Section>
          <Text variant="secondary" isCentered>
            {t('imports.matchingHelp')}
          </Text>
        </ScrollContent>
      )}
    </Screen>
  );
}
