import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { useAppNavigation } from '../../navigation/routes';
import { isUnpaid } from '../../resources/invoices';
import { layout } from '../../styles/layout';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../common/ListRow';
import { SyncStatus } from '../common/SyncStatus';
import { Text } from '../common/Text';
import { describeTiming, type FinanceDocument, getClientName, isInvoice } from './documents';
import { DocumentStatusPill } from './DocumentStatusPill';

/** An invoice or a proposal. An unpaid invoice shows its balance. */
export function DocumentRow({ document }: { document: FinanceDocument }) {
  // The formatters read the active language, so the row must render again when it changes.
  useTranslation();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const clientName = getClientName(document);
  const [route, title, details] = isInvoice(document)
    ? (['Invoice', clientName, joinDetails(document.number, describeTiming(document))] as const)
    : (['Proposal', document.title, clientName] as const);
  const amount = isInvoice(document) && isUnpaid(document) ? document.balance : document.total;
  return (
    <ListRow
      title={title}
      subtitle={
        <SyncStatus recordId={document.id} lineCount={isInvoice(document) ? 2 : 1}>
          {details}
        </SyncStatus>
      }
      trailing={
        <View style={isLargeText ? [layout.wrap, styles.wrappedFigures] : styles.figures}>
          <Text variant="action">{formatMoney(amount, document.currency)}</Text>
          <DocumentStatusPill document={document} />
        </View>
      }
      onPress={() => navigation.navigate(route, { id: document.id })}
    />
  );
}

export const renderDocumentRow = (document: FinanceDocument) => <DocumentRow document={document} />;

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', gap: 2 },
  wrappedFigures: { flexShrink: 1, alignItems: 'center' },
});
