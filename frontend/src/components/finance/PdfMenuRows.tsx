import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useDocumentDownload } from '../../hooks/useDocumentDownload';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import type { DocumentService } from '../../services/deviceDocuments';
import { MenuRow } from '../common/MenuSheet';
import { type FinanceDocument, isInvoice } from './documents';
import { useDocumentRequests } from './useDocumentRequests';

const MAX_NAME_LENGTH = 60;

export function PdfMenuRows({ document }: { document: FinanceDocument }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const { runAction } = useOnlineAction();
  const downloadDocument = useDocumentDownload();
  const { assertSynced } = useDocumentRequests(document);
  const [resourceName, name] = isInvoice(document)
    ? ['invoices', document.number]
    : ['proposals', [...document.title].slice(0, MAX_NAME_LENGTH).join('')];

  function exportPdf(action: keyof DocumentService): void {
    void runAction(async () => {
      assertSynced();
      showMessage(t('finance.pdf.preparing'));
      await downloadDocument(
        { url: `/${resourceName}/${document.id}/pdf`, name: `${name}.pdf` },
        action,
      );
    });
  }

  return (
    <>
      <MenuRow
        icon="file-pdf-box"
        title={t('finance.pdf.export')}
        onPress={() => exportPdf('shareDocument')}
      />
      <MenuRow
        icon="printer-outline"
        title={t('finance.pdf.print')}
        onPress={() => exportPdf('printDocument')}
      />
    </>
  );
}
