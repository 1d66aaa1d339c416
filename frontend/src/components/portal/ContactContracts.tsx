import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasRowsOrError, usePagedList } from '../../hooks/usePagedList';
import { useAppNavigation } from '../../navigation/routes';
import type { Contract } from '../../services/generated/api';
import { Fab } from '../common/Fab';
import { PagedList } from '../common/PagedList';
import { ContractRow } from './ContractRow';

interface ContactContractsProps {
  contactId: string;
  header: ReactElement;
}

const renderRow = (contract: Contract) => <ContractRow contract={contract} />;

export function ContactContracts({ contactId, header }: ContactContractsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = usePagedList<Contract>('/contracts', { contactId });
  const label = t('portal.hub.sendContract');
  const openForm = () => navigation.navigate('ContractForm', { contactId });
  return (
    <>
      <PagedList
        {...{ list, header, renderRow }}
        empty={{
          icon: 'file-sign',
          title: t('portal.noContracts'),
          message: t('portal.hub.noContractsMessage'),
          isCompact: true,
          action: { label, icon: 'plus', onPress: openForm },
        }}
      />
      {hasRowsOrError(list) && (
        <Fab label={t('portal.contract')} accessibilityLabel={label} onPress={openForm} />
      )}
    </>
  );
}
