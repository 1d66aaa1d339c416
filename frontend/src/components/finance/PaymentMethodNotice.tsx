import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppNavigation } from '../../navigation/routes';
import { api } from '../../services/generated/api';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { Notice } from '../common/Notice';

/** Warns an admin when the organization offers neither bank instructions nor online payment. */
export function PaymentMethodNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const settings = useCachedQuery(api.endpoints.financeSettingsRetrieve, undefined).data;
  const providers = useCachedQuery(api.endpoints.providersList, {}).data?.results;
  if (!settings || !providers) return null;
  const acceptsCards = providers.some((each) => each.kind === 'payments' && each.hasWebhookSecret);
  if (settings.bankInstructions || acceptsCards) return null;
  return (
    <>
      <Notice
        icon="credit-card-off-outline"
        message={t('finance.send.noPaymentMethod')}
        action={{ label: t('finance.send.setUp'), onPress: menu.open }}
      />
      <MenuSheet {...menu.props} title={t('finance.send.paymentMethod')}>
        <MenuRow
          icon="bank-outline"
          title={t('finance.send.addBankDetails')}
          onPress={() => navigation.navigate('FinanceSettings')}
        />
        <MenuRow
          icon="credit-card-outline"
          title={t('finance.send.acceptCards')}
          onPress={() => navigation.navigate('ProviderForm', { kind: 'payments' })}
        />
      </MenuSheet>
    </>
  );
}
