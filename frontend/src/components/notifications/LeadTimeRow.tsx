import { useTranslation } from 'react-i18next';

import { useAlerts, useAlertState } from '../../contexts/AlertsContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { Reminder } from '../../store/alerts/reminders';
import { formatMinutes } from '../../utils/meetingTimes';
import type { IconName } from '../common/Icon';
import { OptionSheet } from '../common/OptionSheet';
import { SettingsRow } from '../settings/SettingsRow';

const LEAD_MINUTE_OPTIONS = [null, 0, 5, 10, 30, 60];

interface LeadTimeRowProps {
  resource: Reminder['resource'];
  icon: IconName;
}

export function LeadTimeRow({ resource, icon }: LeadTimeRowProps) {
  const { t } = useTranslation();
  const alerts = useAlerts();
  const { showError } = useFeedback();
  const { leadMinutes } = useAlertState().settings;
  const sheet = useDisclosure();
  const title = t(`notifications.leadTime.${resource}`);

  function describeLeadTime(minutes: number | null): string {
    if (minutes === null) return t('notifications.leadTime.never');
    if (minutes === 0) return t('notifications.leadTime.onTime');
    return t('notifications.leadTime.before', { duration: formatMinutes(minutes) });
  }

  function selectLeadTime(value: string): void {
    const minutes = LEAD_MINUTE_OPTIONS.find((each) => String(each) === value) ?? null;
    alerts
      .updateSettings({ leadMinutes: { ...leadMinutes, [resource]: minutes } })
      .catch(showError);
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        subtitle={describeLeadTime(leadMinutes[resource])}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={title}
        options={LEAD_MINUTE_OPTIONS.map((minutes) => ({
          value: String(minutes),
          label: describeLeadTime(minutes),
        }))}
        value={String(leadMinutes[resource])}
        onSelect={selectLeadTime}
      />
    </>
  );
}
