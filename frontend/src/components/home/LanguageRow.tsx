import { useTranslation } from 'react-i18next';

import { useSession, useSessionState } from '../../contexts/SessionContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { LANGUAGES } from '../../i18n/languages';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { Text } from '../common/Text';
import { LANGUAGE_OPTIONS } from '../settings/options';

export function LanguageRow() {
  const { t } = useTranslation();
  const session = useSession();
  const { language } = useSessionState();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon="translate"
        title={t('home.language')}
        trailing={<Text color="secondary">{LANGUAGES[language].name}</Text>}
        hasChevron
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('home.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={(value) => void session.setLanguage(value)}
      />
    </>
  );
}
