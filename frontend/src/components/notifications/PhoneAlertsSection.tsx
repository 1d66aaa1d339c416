import { useTranslation } from 'react-i18next';

import { useAlerts, useAlertState } from '../../contexts/AlertsContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { areAlertsOn } from '../../store/alerts/alertManager';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Switch } from '../common/Switch';
import { LeadTimeRow } from './LeadTimeRow';

export function PhoneAlertsSection() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { showError } = useFeedback();
  const alerts = useAlerts();
  const state = useAlertState();
  const isOn = areAlertsOn(state);
  const isBlocked = !isOn && (state.settings.isEnabled || state.permission === 'denied');

  function toggleAlerts(isEnabled: boolean): void {
    (isEnabled ? alerts.enableAlerts() : alerts.updateSettings({ isEnabled })).catch(showError);
  }

  function openSettings(): void {
    // Alerts then start as soon as the user returns with the permission.
    alerts
      .updateSettings({ isEnabled: true, enabledAt: Date.now() })
      .then(() => openSystemSettings())
      .catch(showError);
  }

  return (
    <Section title={t('notifications.phone.section')}>
      {isBlocked && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          message={t('notifications.phone.denied')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      <Card>
        <ListRow
          title={t('notifications.phone.title')}
          subtitle={t('notifications.phone.description')}
          subtitleLines={0}
          leading={<IconTile icon="bell-ring" />}
          trailing={
            <Switch label={t('notifications.phone.title')} value={isOn} onChange={toggleAlerts} />
          }
        />
        {isOn && <LeadTimeRow resource="tasks" icon="check-circle" />}
        {isOn && <LeadTimeRow resource="meetings" icon="calendar-clock" />}
      </Card>
    </Section>
  );
}
