import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { api, type Campaign } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatNumber } from '../../utils/money';
import { Button } from '../common/Button';
import { Columns } from '../common/Columns';
import { Notice } from '../common/Notice';
import { TabStrip } from '../common/TabStrip';
import { Text } from '../common/Text';
import { DateInput } from '../form/DateInput';
import { FieldMessage } from '../form/FieldMessage';
import { TimeInput } from '../form/TimeInput';
import { formatTimeZone, toWallClock } from './formatting';
import { useAudience } from './useAudience';

const DAY_MS = 24 * 60 * 60 * 1000;
const TIMINGS = ['now', 'later'] as const;

function getInitialTime({ scheduledAt }: Campaign, timeZone: string): string {
  if (scheduledAt) return toWallClock(scheduledAt, timeZone);
  return toWallClock(Date.now() + DAY_MS, timeZone).replace(/T.*/, 'T09:00');
}

/** The last step before sending. The time is a wall-clock time in the organization's zone. */
export function ScheduleForm({ campaign, onDone }: { campaign: Campaign; onDone(): void }) {
  const { t } = useTranslation();
  const { timeZone } = useWorkspace().organization;
  const { showMessage } = useFeedback();
  const [scheduleCampaign] = api.endpoints.campaignsScheduleCreate.useMutation();
  const count = useAudience(campaign).data?.recipientCount;
  const [timing, setTiming] = useState<'now' | 'later'>(campaign.scheduledAt ? 'later' : 'now');
  const form = useForm({ defaultValues: { scheduledAt: getInitialTime(campaign, timeZone) } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form);
  const [date = '', time = ''] = useWatch({ control: form.control, name: 'scheduledAt' }).split(
    'T',
  );
  const timeError = form.getFieldState('scheduledAt').error?.message;

  function setTime(newDate: string, newTime: string): void {
    form.setValue('scheduledAt', `${newDate}T${newTime}`);
    form.clearErrors();
  }

  async function sendRequest({ scheduledAt }: { scheduledAt: string }): Promise<void> {
    const campaignScheduleRequest = { scheduledAt: timing === 'later' ? scheduledAt : null };
    await scheduleCampaign({ id: campaign.id, campaignScheduleRequest }).unwrap();
    showMessage(t(`campaigns.schedule.done.${timing}`));
    onDone();
  }

  return (
    <>
      <TabStrip
        options={TIMINGS.map((value) => ({ value, label: t(`campaigns.schedule.${value}`) }))}
        value={timing}
        onChange={(value) => {
          setTiming(value);
          form.clearErrors();
        }}
      />
      {timing === 'later' && (
        <View>
          <Columns>
            <DateInput
              label={t('campaigns.schedule.date')}
              value={date}
              style={layout.fill}
              onChange={(value) => setTime(value, time)}
            />
            <TimeInput
              label={t('common.time')}
              value={time}
              style={layout.fill}
              onChange={(value) => setTime(date, value)}
            />
          </Columns>
          <FieldMessage
            error={timeError}
            help={t('campaigns.schedule.timeZone', { timeZone: formatTimeZone(timeZone) })}
          />
        </View>
      )}
      {count !== undefined && (
        <Text color="secondary">
          {t('campaigns.schedule.summary', {
            count,
            number: formatNumber(count),
            tag: campaign.audienceTag,
          })}
        </Text>
      )}
      {errorMessage && !timeError && <Notice tone="error" message={errorMessage} />}
      <Button
        icon={timing === 'now' ? 'send' : 'clock-outline'}
        label={t(`campaigns.schedule.submit.${timing}`)}
        isLoading={isSubmitting}
        onPress={() => submitForm(sendRequest)}
      />
    </>
  );
}
