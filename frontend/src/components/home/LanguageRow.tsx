import { LanguageSheet } from '../settings/LanguageSheet';
import { useTranslation } from 'react-i18next';

import { useSessionState } from '../../contexts/SessionContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { LANGUAGES } from '../../i18n/languages';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

export function LanguageRow() {
  const { t } = useTranslation();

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
      <LanguageSheet {...sheet.props} />
    </>
  );
}
