import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { ImportSources } from '../../components/imports/ImportSources';

export default function DealImportSourceScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('imports.deals.title')}>
      <ImportSources
        recordType="deal"
        fileHelp={t('imports.deals.chooseFileHelp')}
        sourcesHelp={t('imports.deals.sourcesHelp')}
      />
    </Screen>
  );
}
