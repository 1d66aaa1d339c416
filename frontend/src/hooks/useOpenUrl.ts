import { useTranslation } from 'react-i18next';

import { useFeedback } from '../contexts/FeedbackContext';
import { useServices } from '../contexts/ServicesContext';

/** Returns a function that opens an address in another app, or shows an error if none can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  const { showMessage } = useFeedback();
  return (url) => {
    openUrl(url).catch(() => showMessage(t('common.noAppForLink')));
  };
}
