import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUnpaid } from '../../resources/invoices';
import { layout } from '../../styles/layout';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { SyncStatus } from '../common/SyncStatus';
import { Text } from '../common/Text';
import { describeTiming, type FinanceDocument, getClientName, isInvoice } from './documents';
import { DocumentStatusPill } from './DocumentStatusPill';
import { HeadlineAmount } from './HeadlineAmount';

/** A document's name, its main amount and its status. */
export function DocumentSummary({ document }: { document: FinanceDocument }) {
  const { t } = useTranslation();
  const isOwed = isInvoice(document) && isUnpaid(document);
  const details = isInvoice(document)
    ? joinDetails(
        t(isOwed ? 'finance.totals.balance' : 'finance.totals.total'),
        describeTiming(document),
      )
    : !document.respondedAt &&
      document.validUntil &&
      t('finance.proposal.validUntil', { date: formatDate(document.validUntil) });
  return (
    <Card variant="padded">
      <View>
        <Text variant="heading" role="heading">
          {isInvoice(document) ? getClientName(document) : document.title}
        </Text>
        <View style={[layout.wrap, styles.figures]}>
          <HeadlineAmount
            text={formatMoney(isOwed ? document.balance : document.total, document.currency)}
          />
          <DocumentStatusPill document={document} />
        </View>
        <SyncStatus recordId={document.id}>{details}</SyncStatus>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'center', justifyContent: 'space-between' },
});
