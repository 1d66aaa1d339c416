import { LanguageSheet } from './LanguageSheet';
import { useTranslation } from 'react-i18next';

import { useSession, useSessionState } from '../../contexts/SessionContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppNavigation } from '../../navigation/routes';
import { STAFF_ROLES } from '../../utils/roles';
import { Card } from '../common/Card';
import { OptionSheet } from '../common/OptionSheet';
import { Section } from '../common/Section';
import { LANGUAGE_OPTIONS } from './options';
import { SettingsRow } from './SettingsRow';

const THEMES = [
  { value: 'system', icon: 'theme-light-dark' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function PreferencesSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useSession();
  const { language, theme } = useSessionState();
  const { role } = useWorkspace();
  const languageSheet = useDisclosure();
  const themeSheet = useDisclosure();
  return (
    <Section title={t('settings.preferencesSection')}>
      <Card>
        <SettingsRow
          icon="translate"
          title={t('settings.language')}
          subtitle={LANGUAGE_OPTIONS.find(({ value }) => value === language)?.label}
          onPress={languageSheet.open}
        />
        <SettingsRow
          icon="theme-light-dark"
          title={t('settings.theme')}
          subtitle={t(`settings.themes.${theme}`)}
          onPress={themeSheet.open}
        />
        {STAFF_ROLES.includes(role) && (
          <SettingsRow
            icon="bell"
            title={t('notifications.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
        <SettingsRow
          icon="shield-lock"
          title={t('twoStep.title')}
          onPress={() => navigation.navigate('TwoStep')}
        />
        <SettingsRow
          icon="cellphone"
          title={t('settings.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
      </Card>
      <LanguageSheet {...languageSheet.props} />
      <OptionSheet
        {...themeSheet.props}
        title={t('settings.theme')}
        options={THEMES.map((each) => ({ ...each, label: t(`settings.themes.${each.value}`) }))}
        value={theme}
        onSelect={(value) => void session.setTheme(value)}
      />
    </Section>
  );
}
