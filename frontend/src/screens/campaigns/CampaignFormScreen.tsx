import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import { CampaignTextDraft } from '../../components/assistant/CampaignTextDraft';
import { AudienceSummary } from '../../components/campaigns/AudienceSummary';
import { CHANNEL_ICONS } from '../../components/campaigns/formatting';
import { TemplatePicker } from '../../components/campaigns/TemplatePicker';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { Text } from '../../components/common/Text';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { RichTextField } from '../../components/form/RichTextField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { MergeTextField } from '../../components/mergeFields/MergeTextField';
import { TemplateSmsCounter } from '../../components/mergeFields/TemplateSmsCounter';
import { useMergeFields } from '../../components/mergeFields/useMergeFields';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { useTagNames } from '../../hooks/useTagNames';
import { i18n } from '../../i18n';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { campaignsResource } from '../../resources/campaigns';
import type { Campaign, CampaignTemplate } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { MAX_SMS_LENGTH, measureSms } from '../../utils/smsLength';
import { createResolver, optionalText } from '../../utils/validation';

const CHANNELS = ['email', 'sms'] as const;
const AS_EDIT = { shouldDirty: true, shouldValidate: true };

const schema = v.pipe(
  v.object({
    name: optionalText(120),
    channel: v.picklist(CHANNELS),
    audienceTag: v.string(),
    subject: optionalText(250),
    body: optionalText(100_000),
  }),
  v.forward(
    v.check(
      ({ channel, body }) => channel !== 'sms' || measureSms(body).characterCount <= MAX_SMS_LENGTH,
      () => i18n.t('campaigns.smsTooLong', { maxLength: MAX_SMS_LENGTH }),
    ),
    ['body'],
  ),
);

type CampaignValues = v.InferOutput<typeof schema>;

function CampaignForm({ campaign, title }: { campaign?: Campaign; title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveCampaign = useSaveRecord(campaignsResource, campaign);
  const mergeFields = useMergeFields();
  const form = useForm<CampaignValues>({
    resolver: createResolver(schema),
    defaultValues: campaign ?? campaignsResource.defaults,
  });
  const { control } = form;
  const [channel, audienceTag, body] = useWatch({
    control,
    name: ['channel', 'audienceTag', 'body'],
  });
  // An email's HTML and a text's plain body are kept apart, so switching back loses nothing.
  const [otherChannelBody, setOtherChannelBody] = useState('');
  const tagNames = [...new Set([...useTagNames(), audienceTag])].filter(Boolean);
  const bindField = (name: keyof CampaignValues) => ({
    control,
    name,
    label: t(`campaigns.fields.${name}`),
  });

  function switchChannel(newChannel: Campaign['channel']): void {
    if (newChannel === channel) return;
    setOtherChannelBody(body);
    form.setValue('channel', newChannel, AS_EDIT);
    form.setValue('body', otherChannelBody, AS_EDIT);
  }

  function applyTemplate(template: CampaignTemplate): void {
    form.setValue('name', form.getValues('name') || template.name, AS_EDIT);
    form.setValue('subject', form.getValues('subject') || template.subject, AS_EDIT);
    form.setValue('body', template.body, AS_EDIT);
  }

  async function saveAndReview(values: CampaignValues): Promise<() => void> {
    const id = await saveCampaign(values);
    return () => navigation.popTo('Campaign', { id });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('campaigns.review')}
      onSubmit={saveAndReview}
      secondarySubmit={{
        label: t('campaigns.saveDraft'),
        onSubmit: async (values) => void (await saveCampaign(values)),
      }}
    >
      <Card variant="padded">
        <View role="group" aria-label={t('campaigns.fields.channel')} style={layout.wrap}>
          {CHANNELS.map((value) => (
            <Chip
              key={value}
              icon={CHANNEL_ICONS[value]}
              label={t(`campaigns.channels.${value}`)}
              isSelected={value === channel}
              onPress={() => switchChannel(value)}
            />
          ))}
        </View>
        <TextField {...bindField('name')} help={t('campaigns.nameHelp')} />
        <SelectField
          {...bindField('audienceTag')}
          options={tagNames.map((name) => ({ value: name, label: name }))}
          help={tagNames.length === 0 ? t('campaigns.noTagsHelp') : undefined}
        />
        <AudienceSummary {...{ channel, audienceTag }} />
      </Card>
      <Card variant="padded">
        {channel === 'email' ? (
          <>
            <MergeTextField {...bindField('subject')} wrapsText mergeFields={mergeFields} />
            <RichTextField {...bindField('body')} mergeFields={mergeFields} />
          </>
        ) : (
          <MergeTextField
            {...bindField('body')}
            multiline
            mergeFields={mergeFields}
            counter={
              <>
                <TemplateSmsCounter text={body} />
                {measureSms(body).encoding === 'ucs2' && (
                  <Text variant="secondary">{t('campaigns.unicodeHelp')}</Text>
                )}
              </>
            }
          />
        )}
        <CampaignTextDraft
          channel={channel}
          hasText={body !== ''}
          onAccept={(draft) => {
            if (draft.subject) form.setValue('subject', draft.subject, AS_EDIT);
            form.setValue('body', draft.body, AS_EDIT);
          }}
        />
        {body === '' && <TemplatePicker channel={channel} onSelect={applyTemplate} />}
      </Card>
    </FormScreen>
  );
}

export default function CampaignFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'CampaignForm'>()?.id;
  const title = t(id ? 'campaigns.edit' : 'campaigns.new');
  return (
    <RecordFormLoader resource={campaignsResource} id={id} title={title}>
      {(campaign) => <CampaignForm campaign={campaign} title={title} />}
    </RecordFormLoader>
  );
}
