import { useTranslation } from 'react-i18next';

import { useSession, useSessionState } from '../../contexts/SessionContext';
import type { Disclosure } from '../../hooks/useDisclosure';
import { OptionSheet } from '../common/OptionSheet';
import { LANGUAGE_OPTIONS } from './options';

export function LanguageSheet(props: Disclosure['props']) {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <OptionSheet
      {...props}
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={useSessionState().language}
      onSelect={(value) => void session.setLanguage(value)}
    />
  );
}
