import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMembers } from '../../hooks/useMembers';
import { useAppNavigation } from '../../navigation/routes';
import type { Contact } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { APP_BAR_FONT_SCALE, spacing } from '../../styles/tokens';
import { Avatar } from '../common/Avatar';
import { HeaderAction } from '../common/HeaderAction';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useCallContact } from '../inbox/useCallContact';
import { useMessageContact } from '../inbox/useMessageContact';

function HeaderDetail({ text }: { text: string }) {
  return (
    <Text
      variant="secondary"
      color="onAppBarSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={APP_BAR_FONT_SCALE}
      style={styles.detail}
    >
      {text}
    </Text>
  );
}

export function ContactHeader({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { startCall, callSheet } = useCallContact(contact);
  const startMessage = useMessageContact(contact);
  const { id: contactId, displayName, company, phone, email } = contact;
  const [ownerName = ''] = useMembers().getName(contact.ownerId).split(' ');
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar name={displayName} size={60} />
        <View style={layout.fill}>
          <Text
            variant="title"
            color="onAppBar"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={APP_BAR_FONT_SCALE}
          >
            {displayName}
          </Text>
          <View style={styles.details}>
            {company !== '' && (
              <Touchable
                role="link"
                aria-label={company}
                hitSlop={spacing.lg}
                style={styles.companyLink}
                onPress={() => navigation.navigate('Company', { name: company })}
              >
                <Icon name="domain" color="onAppBarSecondary" size={16} />
                <HeaderDetail text={company} />
              </Touchable>
            )}
            {ownerName !== '' && <HeaderDetail text={t('contacts.ownedBy', { name: ownerName })} />}
          </View>
        </View>
      </View>
      <View style={layout.row}>
        <HeaderAction
          icon="phone"
          label={t('contacts.call')}
          disabled={!phone}
          onPress={startCall}
        />
        <HeaderAction
          icon="message-text"
          label={t('contacts.text')}
          disabled={!phone}
          onPress={() => startMessage('sms')}
        />
        <HeaderAction
          icon="email"
          label={t('contacts.email')}
          disabled={!email}
          onPress={() => startMessage('email')}
        />
        <HeaderAction
          icon="note-edit"
          label={t('contacts.note')}
          onPress={() => navigation.navigate('NoteForm', { contactId })}
        />
        <HeaderAction
          icon="checkbox-marked-circle-plus-outline"
          label={t('tasks.task')}
          onPress={() => navigation.navigate('TaskForm', { contactId })}
        />
      </View>
      {callSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginTop: -spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  companyLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  detail: { flexShrink: 1 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
