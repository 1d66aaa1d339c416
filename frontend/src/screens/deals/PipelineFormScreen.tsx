import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ItemMenuButton } from '../../components/common/ItemMenuButton';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { TextField } from '../../components/form/TextField';
import { usePipelines } from '../../hooks/usePipelines';
import { useRecordActions, useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { pipelinesResource } from '../../resources/pipelines';
import type { Pipeline, Stage } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { createResolver, integerText, requiredText } from '../../utils/validation';

const MAX_OPEN_STAGE_COUNT = 18;

const schema = v.object({
  name: requiredText(100),
  openStages: v.array(
    v.object({ id: v.string(), name: requiredText(60), probability: integerText(0, 100) }),
  ),
});

function createStages(t: TFunction): Stage[] {
  const stages = [
    { name: t('deals.firstStage'), probability: 10, kind: 'open' },
    { name: t('deals.statuses.won'), probability: 100, kind: 'won' },
    { name: t('deals.statuses.lost'), probability: 0, kind: 'lost' },
  ] as const;
  return stages.map((stage, order) => ({ ...stage, order, id: randomUUID() }));
}

function PipelineForm({ pipeline, title }: { pipeline?: Pipeline; title: string }) {
  const { t } = useTranslation();
  const savePipeline = useSaveRecord(pipelinesResource, pipeline);
  const { deleteRecord } = useRecordActions(pipelinesResource);
  const isDeletable = usePipelines().items.length > 1;
  const [initialStages] = useState(() => pipeline?.stages ?? createStages(t));
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: {
      name: pipeline?.name ?? '',
      openStages: initialStages
        .filter(({ kind }) => kind === 'open')
        .map(({ id, name, probability }) => ({ id, name, probability: String(probability) })),
    },
  });
  const { control } = form;
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: 'openStages',
    keyName: 'key',
  });

  async function submitPipeline({ name, openStages }: v.InferOutput<typeof schema>): Promise<void> {
    const stages = [
      ...openStages.map((each) => ({
        ...each,
        probability: Number(each.probability),
        kind: 'open' as const,
      })),
      ...initialStages.filter(({ kind }) => kind !== 'open'),
    ];
    await savePipeline({ name, stages: stages.map((stage, order) => ({ ...stage, order })) });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={submitPipeline}
      onDelete={
        pipeline && isDeletable
          ? () => deleteRecord(pipeline, t('deals.pipelineDeleted'))
          : undefined
      }
    >
      <Card variant="padded">
        <TextField
          control={control}
          name="name"
          label={t('deals.fields.name')}
          autoFocus={!pipeline}
        />
      </Card>
      <Section title={t('deals.fields.stages')}>
        <Card variant="padded" style={styles.stages}>
          {fields.map(({ key }, index) => (
            <View key={key} style={styles.stage}>
              <TextField
                control={control}
                name={`openStages.${index}.name`}
                label={t('deals.stageNumber', { number: index + 1 })}
                style={layout.fill}
              />
              <TextField
                control={control}
                name={`openStages.${index}.probability`}
                kind="integer"
                label={t('deals.probability')}
                style={styles.probability}
              />
              <ItemMenuButton
                title={t('deals.stageNumber', { number: index + 1 })}
                index={index}
                count={fields.length}
                onMove={move}
                onRemove={fields.length > 1 ? remove : undefined}
              />
            </View>
          ))}
          <Button
            variant="text"
            icon="plus"
            label={t('deals.addStage')}
            disabled={fields.length >= MAX_OPEN_STAGE_COUNT}
            style={styles.addButton}
            onPress={() => append({ id: randomUUID(), name: '', probability: '50' })}
          />
        </Card>
        <Text variant="secondary">{t('deals.stagesHelp')}</Text>
      </Section>
    </FormScreen>
  );
}

export default function PipelineFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'PipelineForm'>()?.id;
  const title = t(id ? 'deals.editPipeline' : 'deals.newPipeline');
  return (
    <RecordFormLoader resource={pipelinesResource} id={id} title={title}>
      {(pipeline) => <PipelineForm pipeline={pipeline} title={title} />}
    </RecordFormLoader>
  );
}

const styles = StyleSheet.create({
  stages: { paddingEnd: 0, paddingBottom: spacing.sm },
  stage: { flexDirection: 'row', alignItems: 'center' },
  probability: { width: 92, marginStart: spacing.sm },
  addButton: { alignSelf: 'flex-start', marginStart: -spacing.sm },
});
