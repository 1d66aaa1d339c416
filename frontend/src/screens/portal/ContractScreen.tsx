import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { ContractDetails } from '../../components/portal/ContractDetails';
import { MissingAccessNotice } from '../../components/portal/MissingAccessNotice';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useRecord } from '../../hooks/useRecord';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { api } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatDate } from '../../utils/dates';

export default function ContractScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = useRouteParams<'Contract'>();
  const query = useCachedQuery(api.endpoints.contractsRetrieve, { id });
  const contact = useRecord(contactsResource, query.data?.contactId).data;
  const [fetchContract] = api.useLazyContractsRetrieveQuery();
  const [remindSigner, reminder] = api.useContractsRemindCreateMutation();
  const [withdrawContract] = api.useContractsWithdrawCreateMutation();
  const { runAction, runConfirmed } = useConfirmedAction();
  const question = {
    title: t('portal.hub.withdrawTitle'),
    message: t('portal.hub.withdrawMessage'),
    confirmLabel: t('portal.hub.withdraw'),
  };
  const footer = (
    <>
      <Button
        variant="outlined"
        tone="error"
        label={t('portal.hub.withdraw')}
        style={layout.fill}
        onPress={() => void runConfirmed(question, () => withdrawContract({ id }).unwrap())}
      />
      <Button
        label={t('portal.hub.remind')}
        isLoading={reminder.isLoading}
        style={layout.fill}
        onPress={() =>
          void runAction(() => remindSigner({ id }).unwrap(), t('portal.events.reminded'))
        }
      />
    </>
  );
  return (
    <QueryScreen
      skeleton={<SkeletonSections summaryRowCount={2} rowCounts={[1]} />}
      query={query}
      title={t('portal.contract')}
    >
      {(contract) => (
        <Screen title={t('portal.contract')} footer={contract.status === 'sent' && footer}>
          <ScrollContent onRefresh={query.refresh}>
            {contact && contract.status === 'sent' && <MissingAccessNotice contact={contact} />}
            <ContractDetails
              contract={contract}
              loadContract={() => fetchContract({ id }).unwrap()}
            >
              <ListRow
                title={contract.contactName}
                subtitle={
                  contract.remindedAt
                    ? t('portal.hub.remindedOn', { date: formatDate(contract.remindedAt) })
                    : t('portal.title')
                }
                leading={<Avatar name={contract.contactName} />}
                hasChevron
                onPress={() => navigation.navigate('ContactPortal', { id: contract.contactId })}
              />
            </ContractDetails>
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
