import { useTranslation } from 'react-i18next';

import type { SlotProps } from '../../features/types';
import { useAppNavigation } from '../../navigation/routes';
import { MenuRow } from '../common/MenuSheet';
import { useEraseContact } from './useEraseContact';

export function EraseContactRow({ contact }: SlotProps['contactMenu']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const eraseContact = useEraseContact();

  async function eraseAndLeave(): Promise<void> {
    if (await eraseContact(contact)) navigation.goBack();
  }

  return (
    <MenuRow
      isDestructive
      icon="eraser"
      title={t('settings.erasure.menuTitle')}
      onPress={() => void eraseAndLeave()}
    />
  );
}
