import { useTranslation } from 'react-i18next';

import { ImportSteps } from '../../components/imports/ImportSteps';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRouteParams } from '../../navigation/routes';
import { api } from '../../services/generated/api';

export default function DealImportScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'DealImport'>();
  const query = useCachedQuery(api.endpoints.dealImportsRetrieve, { id });
  return <ImportSteps query={query} title={t('imports.deals.title')} />;
}
