import { useTranslation } from 'react-i18next';

import { useSession, useSessionState } from '../../contexts/SessionContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { type Language, LANGUAGE_NAMES } from '../../i18n';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { Text } from '../common/Text';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value: value as Language,
  label,
}));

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
        trailing={<Text color="secondary">{LANGUAGE_NAMES[language]}</Text>}
        hasChevron
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('home.language')}
        options={OPTIONS}
        value={language}
        onSelect={(value) => void session.setLanguage(value)}
      />
    </>
  );
}
