import { useTranslation } from 'react-i18next';

import type { HomeSlotProps } from '../../features/types';
import { useMergedRecords } from '../../hooks/useMergedRecords';
import { useAppNavigation } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { ContactRow } from './ContactRow';

const HOT_LEAD_COUNT = 5;
const PARAMS = { hot: true, ordering: '-score' } as const;

export default function HotLeadsSection({ home, requestedAt }: HomeSlotProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const leads = useMergedRecords(contactsResource, PARAMS, home.hotLeads ?? undefined, requestedAt);
  const openContacts = () => navigation.navigate('Tabs', { screen: 'Contacts' });
  return (
    <Section
      title={t('contacts.hotLeads')}
      action={{ label: t('contacts.all'), onPress: openContacts }}
    >
      <Card>
        {leads.slice(0, HOT_LEAD_COUNT).map((lead) => (
          <ContactRow
            key={lead.id}
            contact={lead}
            subtitle={joinDetails(lead.scoreReasons[0], lead.company)}
          />
        ))}
        {leads.length === 0 && (
          <ListRow
            title={t('contacts.noHotLeads')}
            subtitle={t('contacts.noHotLeadsMessage')}
            subtitleLines={2}
            leading={<IconTile icon="fire" tone="warning" />}
          />
        )}
      </Card>
    </Section>
  );
}
