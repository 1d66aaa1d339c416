import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HomeSlotProps } from '../../features/types';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { openRoute, useAppNavigation } from '../../navigation/routes';
import { api } from '../../services/generated/api';
import { spacing } from '../../styles/tokens';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const STEPS = [
  { name: 'hasContacts', route: 'ImportSource', icon: 'account-multiple-plus', tone: 'info' },
  { name: 'hasEmail', route: 'Mailbox', icon: 'email', tone: 'violet' },
  { name: 'hasBookingPage', route: 'BookingPages', icon: 'calendar-check', tone: 'teal' },
  { name: 'hasTeam', route: 'InviteMember', icon: 'account-group', tone: 'warning' },
] as const;

export default function SetupChecklist({ home: { setupChecklist } }: HomeSlotProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { runAction } = useOnlineAction();
  const [dismissChecklist, dismissal] = api.useHomeDismissChecklistCreateMutation();
  if (!setupChecklist || dismissal.isLoading || dismissal.isSuccess) return null;

  const completeCount = STEPS.filter(({ name }) => setupChecklist[name]).length;
  const summary = t('home.setup.progress', { done: completeCount, total: STEPS.length });
  const action = {
    label: t('home.setup.dismiss'),
    onPress: () => void runAction(() => dismissChecklist().unwrap()),
  };
  return (
    <Section title={t('home.setup.title')} action={action}>
      <Card>
        <View style={styles.progress}>
          <Text variant="secondary">{summary}</Text>
          <ProgressBar progress={completeCount / STEPS.length} label={summary} />
        </View>
        {STEPS.map(({ name, route, icon, tone }) => {
          const isComplete = setupChecklist[name];
          return (
            <ListRow
              key={name}
              title={t(`home.setup.steps.${name}.title`)}
              titleColor={isComplete ? 'secondary' : undefined}
              titleLines={0}
              subtitle={
                isComplete ? t('home.setup.done') : t(`home.setup.steps.${name}.description`)
              }
              subtitleLines={0}
              leading={
                isComplete ? (
                  <IconTile icon="check" tone="success" />
                ) : (
                  <IconTile icon={icon} tone={tone} />
                )
              }
              hasChevron
              onPress={() => openRoute(navigation, route)}
            />
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, padding: spacing.lg },
});
