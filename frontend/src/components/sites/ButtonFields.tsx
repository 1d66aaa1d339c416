import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRecordList } from '../../hooks/useRecordList';
import { getSitePagesParams, pagesResource } from '../../resources/pages';
import type { Page } from '../../services/generated/api';
import { Card } from '../common/Card';
import type { Option } from '../common/OptionSheet';
import { Section } from '../common/Section';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { type BlockValues, isTypedDestination } from './blockSchema';
import { BLOCK_TYPES } from './blockTypes';

const ANCHOR_TYPES = ['form', 'booking', 'pricing'] as const;

interface ButtonFieldsProps {
  control: Control<BlockValues>;
  page: Page;
}

export function ButtonFields({ control, page }: ButtonFieldsProps) {
  const { t } = useTranslation();
  const destination = useWatch({ control, name: 'destination' });
  const pages = useRecordList(pagesResource, getSitePagesParams(page.siteId)).items;
  const options: Option<string>[] = [
    { value: '', label: t('sites.destinations.none'), icon: 'close' },
    ...ANCHOR_TYPES.map((type) => ({
      value: `#${type}`,
      label: t(`sites.destinations.${type}`),
      icon: BLOCK_TYPES[type].icon,
    })),
    ...pages
      .filter(({ id, path }) => id !== page.id && path !== '')
      .map(({ path, title }) => ({ value: path, label: title, icon: 'file-outline' as const })),
    { value: 'url', label: t('sites.destinations.url'), icon: 'link-variant' },
    { value: 'email', label: t('sites.destinations.email'), icon: 'email-outline' },
    { value: 'phone', label: t('sites.destinations.phone'), icon: 'phone-outline' },
  ];
  if (!options.some(({ value }) => value === destination)) {
    options.push({ value: destination, label: destination, icon: 'link-variant' });
  }
  return (
    <Section title={t('sites.button')}>
      <Card variant="padded">
        <SelectField
          control={control}
          name="destination"
          label={t('sites.destination')}
          options={options}
        />
        {isTypedDestination(destination) && (
          <TextField
            control={control}
            name="address"
            kind={destination}
            label={t(`sites.destinations.${destination}`)}
          />
        )}
        {destination !== '' && (
          <TextField control={control} name="buttonLabel" label={t('sites.buttonLabel')} />
        )}
      </Card>
    </Section>
  );
}
