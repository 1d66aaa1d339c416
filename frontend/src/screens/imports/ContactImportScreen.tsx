import { useTranslation } from 'react-i18next';

import { ImportSteps } from '../../components/imports/ImportSteps';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRouteParams } from '../../navigation/routes';
import { api } from '../../services/generated/api';

export default function ContactImportScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'ContactImport'>();
  const query = useCachedQuery(api.endpoints.contactImportsRetrieve, { id });
  return <ImportSteps query={query} title={t('imports.title')} />;
}
