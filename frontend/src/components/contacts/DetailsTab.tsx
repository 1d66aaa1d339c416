import { formatList } from '../../utils/lists';
import { formatSource } from './sources';
import { useTranslation } from 'react-i18next';

import type { ContactTabProps } from '../../features/types';
import { useMembers } from '../../hooks/useMembers';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useAppNavigation } from '../../navigation/routes';
import { formatDate } from '../../utils/dates';
import { getCallUrl, getDirectionsUrl, getEmailUrl, getWebUrl } from '../../utils/links';
import { formatPhone } from '../../utils/text';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { ScrollContent } from '../common/ScrollContent';
import { CustomValuesCard } from '../customFields/CustomValuesCard';

export default function DetailsTab({ contact, header }: ContactTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const { getName } = useMembers();
  const { address, website, source } = contact;

  const renderDetail = (icon: IconName, label: string, value: string, url?: string) =>
    value !== '' && (
      <DetailRow
        key={label + value}
        {...{ icon, label, value }}
        trailing={url && <Icon name="arrow-top-right" color="primary" size={20} />}
        onPress={url ? () => openUrl(url) : undefined}
      />
    );
  const renderConsent = (title: string, isSubscribed: boolean) => (
    <ListRow
      title={title}
      trailing={
        <Pill
          tone={isSubscribed ? 'success' : 'neutral'}
          label={t(isSubscribed ? 'contacts.subscribed' : 'contacts.unsubscribed')}
        />
      }
    />
  );

  return (
    <ScrollContent>
      {header}
      <Card>
        {[contact.phone, ...contact.additionalPhones].map((phone) =>
          renderDetail(
            'phone-outline',
            t('contacts.fields.phone'),
            formatPhone(phone),
            getCallUrl(phone),
          ),
        )}
        {[contact.email, ...contact.additionalEmails].map((email) =>
          renderDetail('email-outline', t('contacts.fields.email'), email, getEmailUrl(email)),
        )}
        {renderDetail('directions', t('contacts.directions'), address, getDirectionsUrl(address))}
        {renderDetail('web', t('contacts.fields.website'), website, getWebUrl(website))}
        {contact.company !== '' && (
          <DetailRow
            icon="domain"
            label={t('contacts.fields.company')}
            value={contact.company}
            hasChevron
            onPress={() => navigation.navigate('Company', { name: contact.company })}
          />
        )}
        {renderDetail('briefcase-outline', t('contacts.fields.jobTitle'), contact.jobTitle)}
        {renderDetail('tag-outline', t('contacts.fields.tags'), formatList(contact.tags))}
        {renderDetail('account-outline', t('contacts.fields.ownerId'), getName(contact.ownerId))}
        {renderDetail('source-branch', t('contacts.fields.source'), formatSource(source))}
        {renderDetail('calendar-outline', t('contacts.added'), formatDate(contact.createdAt))}
      </Card>
      <CustomValuesCard recordType="contact" record={contact} />
      <Card>
        {renderConsent(t('contacts.fields.emailSubscribed'), contact.emailSubscribed)}
        {renderConsent(t('contacts.fields.smsSubscribed'), contact.smsSubscribed)}
      </Card>
    </ScrollContent>
  );
}
