import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { ContractDetails } from '../../components/portal/ContractDetails';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { api } from '../../services/generated/api';
import { layout } from '../../styles/layout';

export default function ClientContractScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = useRouteParams<'ClientContract'>();
  const query = useCachedQuery(api.endpoints.portalContractsRetrieve, { id });
  const [fetchContract] = api.useLazyPortalContractsRetrieveQuery();
  const signButton = (
    <Button
      icon="draw"
      label={t('portal.sign')}
      style={layout.fill}
      onPress={() => navigation.navigate('SignContract', { id })}
    />
  );
  return (
    <QueryScreen
      skeleton={<SkeletonSections summaryRowCount={1} rowCounts={[1]} />}
      query={query}
      title={t('portal.contract')}
    >
      {(contract) => (
        <Screen title={t('portal.contract')} footer={contract.status === 'sent' && signButton}>
          <ScrollContent onRefresh={query.refresh}>
            <ContractDetails
              contract={contract}
              loadContract={() => fetchContract({ id }).unwrap()}
            />
            {contract.status === 'sent' && (
              <Notice icon="information-outline" message={t('portal.readFirst')} />
            )}
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
