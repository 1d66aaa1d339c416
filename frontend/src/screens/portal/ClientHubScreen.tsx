import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/common/Avatar';
import { PagedList } from '../../components/common/PagedList';
import { RecordSheet } from '../../components/common/RecordSheet';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { TabStrip } from '../../components/common/TabStrip';
import { CONTACT_CHOICE } from '../../components/contacts/ContactField';
import { ContractRow } from '../../components/portal/ContractRow';
import { PortalClientRow } from '../../components/portal/PortalClientRow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDisclosure } from '../../hooks/useDisclosure';
import { hasRowsOrError, usePagedList } from '../../hooks/usePagedList';
import { useAppNavigation } from '../../navigation/routes';
import type { Contract, PortalClient } from '../../services/generated/api';

type HubView = 'clients' | 'contracts';

const renderClient = (client: PortalClient) => <PortalClientRow client={client} />;
const renderContract = (contract: Contract) => <ContractRow contract={contract} showsContact />;

export default function ClientHubScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [view, setView] = useState<HubView>('clients');
  const [search, setSearch] = useState('');
  const params = { search: useDebouncedValue(search.trim()) };
  const showsClients = view === 'clients';
  const clients = usePagedList<PortalClient>('/portal-clients', params, { skip: !showsClients });
  const contracts = usePagedList<Contract>('/contracts', params, { skip: showsClients });
  const contactSheet = useDisclosure();
  const addLabel = t(showsClients ? 'portal.hub.addClient' : 'portal.hub.sendContract');
  const action = { label: addLabel, icon: 'plus', onPress: contactSheet.open } as const;
  const onClearFilters = search !== '' && (() => setSearch(''));
  return (
    <Screen
      title={t('portal.hub.title')}
      headerContent={
        <SearchField value={search} placeholder={t('common.search')} onChange={setSearch} />
      }
      fab={
        (search !== '' || hasRowsOrError(showsClients ? clients : contracts)) && {
          label: t(showsClients ? 'common.roles.client' : 'portal.contract'),
          accessibilityLabel: addLabel,
          onPress: contactSheet.open,
        }
      }
    >
      <TabStrip
        options={[
          { value: 'clients', label: t('portal.hub.clients') },
          { value: 'contracts', label: t('portal.contracts') },
        ]}
        value={view}
        onChange={setView}
      />
      {showsClients ? (
        <PagedList
          onClearFilters={onClearFilters}
          list={clients}
          renderRow={renderClient}
          empty={{
            icon: 'folder-account-outline',
            title: t('portal.hub.noClients'),
            message: t('portal.hub.noClientsMessage'),
            action,
          }}
        />
      ) : (
        <PagedList
          onClearFilters={onClearFilters}
          list={contracts}
          renderRow={renderContract}
          empty={{
            icon: 'file-sign',
            title: t('portal.noContracts'),
            message: t('portal.hub.noContractsMessage'),
            action,
          }}
        />
      )}
      <RecordSheet
        {...contactSheet.props}
        {...CONTACT_CHOICE}
        title={addLabel}
        describeRecord={(contact) => ({
          subtitle: contact.email,
          leading: <Avatar name={contact.displayName} />,
        })}
        onSelect={({ id }) =>
          showsClients
            ? navigation.navigate('ContactPortal', { id })
            : navigation.navigate('ContractForm', { contactId: id })
        }
      />
    </Screen>
  );
}
