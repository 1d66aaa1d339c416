import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ImportSources } from '../../components/imports/ImportSources';
import { useAppNavigation } from '../../navigation/routes';

export default function ImportSourceScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('imports.title')}>
      <ImportSources
        recordType="contact"
        fileHelp={t('imports.chooseFileHelp')}
        sourcesHelp={t('imports.sourcesHelp')}
      >
        <ListRow
          leading={<IconTile icon="contacts-outline" tone="teal" />}
          title={t('imports.addressBook')}
          subtitle={t('imports.addressBookHelp')}
          subtitleLines={0}
          hasChevron
          onPress={() => navigation.navigate('AddressBook')}
        />
      </ImportSources>
    </Screen>
  );
}
