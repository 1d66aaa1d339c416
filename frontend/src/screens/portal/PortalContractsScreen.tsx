import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ContractRow } from '../../components/portal/ContractRow';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { usePagedList } from '../../hooks/usePagedList';
import type { Contract } from '../../services/generated/api';

const renderRow = (contract: Contract) => <ContractRow contract={contract} />;

export default function PortalContractsScreen() {
  const { t } = useTranslation();
  const { organization } = useWorkspace();
  const list = usePagedList<Contract>('/portal/contracts', {});
  return (
    <Screen title={t('portal.contracts')} subtitle={organization.name}>
      <PagedList
        {...{ list, renderRow }}
        empty={{
          icon: 'file-sign',
          title: t('portal.noContracts'),
          message: t('portal.noContractsMessage'),
        }}
      />
    </Screen>
  );
}
