import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/common/ChipRow';
import { OptionSheet } from '../../components/common/OptionSheet';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { AuditRow } from '../../components/settings/AuditRow';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useMembers } from '../../hooks/useMembers';
import { usePagedList } from '../../hooks/usePagedList';
import type { AuditEntry } from '../../services/generated/api';

const RESOURCES_BY_AREA = {
  all: '',
  settings: 'organization,members,api-keys,exports,providers,webhooks',
  sales: 'contacts,notes,deals,pipelines,tasks,contact-imports',
  finance: 'invoices,payments,proposals,expenses,finance',
};

type Area = keyof typeof RESOURCES_BY_AREA;

const AREAS = Object.keys(RESOURCES_BY_AREA) as Area[];

const renderEntry = (entry: AuditEntry) => <AuditRow entry={entry} />;

export default function AuditLogScreen() {
  const { t } = useTranslation();
  const { members, getName } = useMembers();
  const [area, setArea] = useState<Area>('all');
  const [actorId, setActorId] = useState('');
  const actorSheet = useDisclosure();
  const list = usePagedList<AuditEntry>('/audit-log', {
    resource: RESOURCES_BY_AREA[area] || undefined,
    actorId: actorId || undefined,
  });
  const everyone = t('common.everyone');

  function clearFilters(): void {
    setArea('all');
    setActorId('');
  }

  return (
    <Screen
      title={t('settings.audit.title')}
      subtitle={getName(actorId) || everyone}
      titleMenu={{
        label: t('settings.audit.person'),
        arrowPosition: 'subtitle',
        onPress: actorSheet.open,
      }}
    >
      <ChipRow
        options={AREAS.map((value) => ({ value, label: t(`settings.audit.areas.${value}`) }))}
        value={area}
        onChange={setArea}
      />
      <PagedList
        list={list}
        renderRow={renderEntry}
        empty={{
          icon: 'history',
          title: t('settings.audit.empty'),
          message: t('settings.audit.emptyMessage'),
        }}
        onClearFilters={(area !== 'all' || actorId !== '') && clearFilters}
      />
      <OptionSheet
        {...actorSheet.props}
        title={t('settings.audit.person')}
        options={[
          { value: '', label: everyone },
          ...members.map(({ userId, displayName }) => ({ value: userId, label: displayName })),
        ]}
        value={actorId}
        onSelect={setActorId}
      />
    </Screen>
  );
}
