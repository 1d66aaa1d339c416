import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useOnlineAction } from '../../hooks/useOnlineAction';
import type { EncodingSample } from '../../services/generated/api';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import type { ImportStepProps } from './importData';
import { useImportRequests } from './useImportRequests';

interface EncodingStepProps extends ImportStepProps {
  /** Set when the user came from the preview, to which choosing or going back returns. */
  onClose?(): void;
}

export function EncodingStep({ job, onClose }: EncodingStepProps) {
  const { t } = useTranslation();
  const { fileName, status, encoding, encodingSamples } = job;
  const { previewImport } = useImportRequests(job);
  const { isRunning, runAction } = useOnlineAction();
  const [choice, setChoice] = useState<EncodingSample['encoding']>();

  async function chooseEncoding(chosenEncoding: EncodingSample['encoding']): Promise<void> {
    if (isRunning) return;
    setChoice(chosenEncoding);
    if (await runAction(() => previewImport({ encoding: chosenEncoding }))) onClose?.();
  }

  return (
    <Screen title={t('imports.encoding')} subtitle={fileName} {...(onClose && { onBack: onClose })}>
      <ScrollContent>
        {status === 'needs_encoding' && (
          <Notice
            tone="warning"
            icon="translate"
            message={t('imports.encodingFailed', { encoding: encoding.toUpperCase() })}
          />
        )}
        <Section title={t('imports.encodingQuestion')}>
          <Card>
            {encodingSamples.map((sample) => (
              <ListRow
                key={sample.encoding}
                title={sample.text}
                subtitle={t(`imports.encodings.${sample.encoding}`)}
                trailing={
                  isRunning && choice === sample.encoding && <ActivityIndicator size={20} />
                }
                hasChevron={status === 'needs_encoding'}
                isSelected={status === 'draft' && sample.encoding === encoding}
                onPress={() => void chooseEncoding(sample.encoding)}
              />
            ))}
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
