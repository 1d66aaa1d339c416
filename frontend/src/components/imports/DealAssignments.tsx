import { useTranslation } from 'react-i18next';

import { useMembers } from '../../hooks/useMembers';
import { usePipelines } from '../../hooks/usePipelines';
import type { DealImport, ImportAssignment } from '../../services/generated/api';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SelectInput } from '../form/SelectInput';
import type { ImportOptions } from './importData';
import { MappingRows } from './MappingRows';

interface DealAssignmentsProps {
  job: DealImport;
  options: ImportOptions;
  onChange(changes: ImportOptions): void;
}

/** The pipeline, and where each stage and owner of the file goes. */
export function DealAssignments({ job, options, onChange }: DealAssignmentsProps) {
  const { t } = useTranslation();
  const pipelines = usePipelines().items;
  const { members } = useMembers();
  const pipeline = pipelines.find(({ id }) => id === job.pipelineId);
  const stages = pipeline?.stages ?? [];
  const listRows = (assignments: ImportAssignment[], chosenIds: ImportOptions['stageIds']) =>
    assignments.map(({ value, id }) => {
      const target = chosenIds?.[value] ?? id;
      return { name: value, target, subtitle: target ? undefined : t('imports.deals.noMatch') };
    });
  return (
    <>
      {pipelines.length > 1 && (
        <Card variant="padded">
          <SelectInput
            label={t('deals.fields.pipelineId')}
            options={pipelines.map(({ id, name }) => ({ value: id, label: name }))}
            value={options.pipelineId ?? job.pipelineId}
            onChange={(pipelineId) => onChange({ pipelineId, stageIds: {} })}
          />
        </Card>
      )}
      {job.stages.length === 0 ? (
        <Notice message={t('imports.deals.noStages', { stage: stages[0]?.name })} />
      ) : (
        <Section title={t('imports.deals.stagesInFile')}>
          <MappingRows
            rows={listRows(job.stages, options.stageIds)}
            options={stages.map(({ id, name }) => ({ value: id, label: name }))}
            defaultTarget={stages[0]?.id}
            onChange={(value, id) => onChange({ stageIds: { ...options.stageIds, [value]: id } })}
          />
        </Section>
      )}
      {job.owners.length > 0 && (
        <Section title={t('imports.deals.ownersInFile')}>
          <MappingRows
            rows={listRows(job.owners, options.ownerIds)}
            options={members.map(({ userId, displayName }) => ({
              value: userId,
              label: displayName,
            }))}
            defaultTarget={job.userId}
            onChange={(value, id) => onChange({ ownerIds: { ...options.ownerIds, [value]: id } })}
          />
        </Section>
      )}
    </>
  );
}
