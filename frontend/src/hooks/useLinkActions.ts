import { useTranslation } from 'react-i18next';

import { useFeedback } from '../contexts/FeedbackContext';
import { useServices } from '../contexts/ServicesContext';

interface LinkActions {
  copyLink(url: string): void;
  /** Opens the system's share sheet. */
  shareLink(url: string): void;
}

export function useLinkActions(): LinkActions {
  const { t } = useTranslation();
  const { copyText, shareText } = useServices();
  const { showMessage, showError } = useFeedback();
  return {
    copyLink: (url) =>
      void copyText(url).then(() => showMessage(t('common.linkCopied')), showError),
    shareLink: (url) => void shareText(url).catch(showError),
  };
}
