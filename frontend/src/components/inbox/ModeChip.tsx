import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { Contact, Thread } from '../../services/generated/api';
import { CHANNEL_ICONS, type ComposerMode, getRecipientAddress } from '../../utils/messages';
import { formatPhone } from '../../utils/text';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';

interface ModeChipProps {
  mode: ComposerMode;
  thread: Thread | undefined;
  contact: Contact | undefined;
  onChange(mode: ComposerMode): void;
}

/** Switches the composer between the channels that reach the contact and a team-only note. */
export function ModeChip({ mode, thread, contact, onChange }: ModeChipProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const descriptions: Record<ComposerMode, string | false> = {
    email: getRecipientAddress('email', thread, contact),
    sms: formatPhone(getRecipientAddress('sms', thread, contact)),
    chat: thread?.channel === 'chat' && t('inbox.portalHelp'),
    note: thread !== undefined && t('inbox.noteHelp'),
  };
  const options = (Object.keys(descriptions) as ComposerMode[]).flatMap((value) => {
    const description = descriptions[value];
    return description
      ? { value, description, label: t(`inbox.modes.${value}`), icon: CHANNEL_ICONS[value] }
      : [];
  });
  const label = t(`inbox.modes.${mode}`);
  return (
    <>
      <Chip
        isSelected
        icon={CHANNEL_ICONS[mode]}
        trailingIcon="menu-down"
        label={label}
        accessibilityLabel={`${t('inbox.sendAs')}: ${label}`}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('inbox.sendAs')}
        options={options}
        value={mode}
        onSelect={onChange}
      />
    </>
  );
}
