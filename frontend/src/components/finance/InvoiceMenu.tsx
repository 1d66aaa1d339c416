import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { Disclosure } from '../../hooks/useDisclosure';
import { useAppNavigation } from '../../navigation/routes';
import { invoicesResource } from '../../resources/invoices';
import {
  type Invoice,
  useInvoicesDuplicateCreateMutation,
  useInvoicesPartialUpdateMutation,
} from '../../services/generated/api';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { PdfMenuRows } from './PdfMenuRows';
import { useDocumentRequests } from './useDocumentRequests';

export function InvoiceMenu({ invoice, menu }: { invoice: Invoice; menu: Disclosure }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const { runAction, runConfirmed } = useConfirmedAction();
  const { assertSynced, storeDocument, markAsSent } = useDocumentRequests(invoice);
  const [updateInvoice] = useInvoicesPartialUpdateMutation();
  const [createDuplicate] = useInvoicesDuplicateCreateMutation();
  const { id, status } = invoice;
  const isRefundable = Number(invoice.amountPaid) > Number(invoice.amountRefunded);
  const isVoidable = status !== 'void' && !isRefundable;

  async function duplicateInvoice(voidOriginal: boolean): Promise<void> {
    assertSynced();
    const duplicate = await createDuplicate({
      id,
      duplicateInvoiceRequest: { voidOriginal },
    }).unwrap();
    storeDocument(duplicate);
    navigation.replace('Invoice', { id: duplicate.id });
  }

  async function voidInvoice(): Promise<void> {
    assertSynced();
    storeDocument(await updateInvoice({ id, patchedInvoiceRequest: { status: 'void' } }).unwrap());
  }

  async function confirmVoid(action: () => Promise<void>, confirmLabel: string, message: string) {
    const confirmation = {
      title: t('finance.invoice.voidTitle', { number: invoice.number }),
      message: t('finance.invoice.voidMessage'),
      confirmLabel,
    };
    await runConfirmed(confirmation, action, message);
  }

  const replaceLabel = t('finance.invoice.voidAndDuplicate');
  const duplicatedMessage = t('finance.invoice.duplicated');
  return (
    <MenuSheet {...menu.props} title={invoicesResource.getLabel(invoice)}>
      <PdfMenuRows document={invoice} />
      {status === 'draft' && (
        <MenuRow
          icon="send-check-outline"
          title={t('finance.send.markAsSent')}
          onPress={() => void runAction(markAsSent, t('finance.send.marked'))}
        />
      )}
      {status === 'paid' && (
        <MenuRow
          icon="send-outline"
          title={t('finance.send.again')}
          onPress={() => navigation.navigate('SendInvoice', { id })}
        />
      )}
      {isRefundable && (
        <MenuRow
          icon="cash-refund"
          title={t('finance.payment.recordRefund')}
          onPress={() => navigation.navigate('PaymentForm', { id, kind: 'refund' })}
        />
      )}
      {invoice.contactId && (
        <MenuRow
          icon="content-copy"
          title={t('finance.invoice.duplicate')}
          onPress={() => void runAction(() => duplicateInvoice(false), duplicatedMessage)}
        />
      )}
      {isVoidable && status !== 'draft' && invoice.contactId && (
        <MenuRow
          icon="file-replace-outline"
          title={replaceLabel}
          subtitle={t('finance.invoice.voidAndDuplicateHelp')}
          onPress={() =>
            void confirmVoid(() => duplicateInvoice(true), replaceLabel, duplicatedMessage)
          }
        />
      )}
      {isVoidable && (
        <MenuRow
          icon="cancel"
          title={t('finance.invoice.void')}
          isDestructive
          onPress={() =>
            void confirmVoid(
              voidInvoice,
              t('finance.invoice.void'),
              t('finance.events.invoiceVoided'),
            )
          }
        />
      )}
    </MenuSheet>
  );
}
