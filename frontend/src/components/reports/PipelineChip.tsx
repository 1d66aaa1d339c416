import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { Pipeline } from '../../services/generated/api';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';

interface PipelineChipProps {
  pipelines: Pipeline[];
  /** Offers "All pipelines", whose value is undefined. */
  allowsAll: boolean;
  value: string | undefined;
  onChange(pipelineId: string | undefined): void;
}

export function PipelineChip({ pipelines, allowsAll, value, onChange }: PipelineChipProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const allOption = { value: undefined, label: t('reports.allPipelines') };
  const options = pipelines.map(({ id, name }) => ({ value: id, label: name }));
  const { label } = options.find((option) => option.value === value) ?? allOption;
  return (
    <>
      <Chip
        label={label}
        icon="view-column-outline"
        trailingIcon="menu-down"
        accessibilityLabel={`${t('deals.fields.pipelineId')}: ${label}`}
        onPress={sheet.open}
      />
      <OptionSheet<string | undefined>
        {...sheet.props}
        title={t('deals.pipelines')}
        options={allowsAll ? [allOption, ...options] : options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
