import { formatList } from '../../utils/lists';
import { getCountOptions } from '../../utils/plurals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { type ImportStepProps, isDealImport, type Mapping } from './importData';
import { MappingRows } from './MappingRows';
import { useFieldOptions } from './useFieldOptions';

interface ColumnMappingProps extends ImportStepProps {
  mapping: Mapping;
  onChange(mapping: Mapping): void;
}

export function ColumnMapping({ job, mapping, onChange }: ColumnMappingProps) {
  const { t } = useTranslation();
  const options = useFieldOptions(isDealImport(job) ? 'deal' : 'contact');
  const [showsEmptyColumns, setShowsEmptyColumns] = useState(false);
  const shownColumns = job.columns.filter(({ samples }) => showsEmptyColumns || samples.length > 0);
  const hiddenCount = job.columns.length - shownColumns.length;
  return (
    <>
      <MappingRows
        rows={shownColumns.map(({ name, samples }) => ({
          name,
          subtitle: formatList(samples).replace(/\s+/g, ' '),
          target: mapping[name] ?? null,
        }))}
        options={options}
        onChange={(name, field) => onChange({ ...mapping, [name]: field })}
      />
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('imports.showEmptyColumns', getCountOptions(hiddenCount))}
          onPress={() => setShowsEmptyColumns(true)}
        />
      )}
    </>
  );
}
