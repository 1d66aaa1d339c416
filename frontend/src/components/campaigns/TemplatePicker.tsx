import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { api, type CampaignTemplate } from '../../services/generated/api';
import { Button } from '../common/Button';
import { OptionSheet } from '../common/OptionSheet';
import { CHANNEL_ICONS } from './formatting';

interface TemplatePickerProps {
  channel: CampaignTemplate['channel'];
  onSelect(template: CampaignTemplate): void;
}

export function TemplatePicker({ channel, onSelect }: TemplatePickerProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { data } = useCachedQuery(api.endpoints.campaignsTemplatesRetrieve, undefined);
  if (!data) return null;
  const title = t('campaigns.useTemplate');
  const options = data.results
    .filter((template) => template.channel === channel)
    .map((template) => ({ value: template, label: template.name, icon: CHANNEL_ICONS[channel] }));
  return (
    <>
      <Button variant="tonal" icon="text-box-outline" label={title} onPress={sheet.open} />
      <OptionSheet {...sheet.props} {...{ title, options, onSelect }} />
    </>
  );
}
