import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/common/QueryScreen';
import { EncodingStep } from '../../components/imports/EncodingStep';
import { ProgressStep } from '../../components/imports/ProgressStep';
import { ResultStep } from '../../components/imports/ResultStep';
import { ReviewStep } from '../../components/imports/ReviewStep';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRouteParams } from '../../navigation/routes';
import { api, type ContactImport } from '../../services/generated/api';

export default function ContactImportScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'ContactImport'>();
  const query = useCachedQuery(api.endpoints.contactImportsRetrieve, { id });

  function renderStep(contactImport: ContactImport) {
    switch (contactImport.status) {
      case 'needs_encoding':
        return <EncodingStep contactImport={contactImport} />;
      case 'draft':
        // Another encoding can give the columns other names.
        return <ReviewStep key={contactImport.encoding} contactImport={contactImport} />;
      case 'queued':
      case 'running':
        return <ProgressStep contactImport={contactImport} />;
      default:
        return <ResultStep contactImport={contactImport} onRefresh={query.refresh} />;
    }
  }

  return (
    <QueryScreen query={query} title={t('imports.title')}>
      {renderStep}
    </QueryScreen>
  );
}
