import { useTranslation } from 'react-i18next';

import type { MergeField } from '../mergeFields/template';

/** The merge field for the values that a trigger received, `{{data.<key>}}`. */
export function useDataField(): MergeField {
  const { t } = useTranslation();
  return { name: 'data.', label: t('workflows.dataField'), isPrefix: true };
}
