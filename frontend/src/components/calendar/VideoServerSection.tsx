import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { api } from '../../services/generated/api';
import { ADMIN_ROLES } from '../../utils/roles';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { AddressSheet } from './AddressSheet';

export function VideoServerSection({ url: currentUrl }: { url: string }) {
  const { t } = useTranslation();
  const isAdmin = ADMIN_ROLES.includes(useWorkspace().role);
  const [updateServer] = api.useVideoServerUpdateMutation();
  const sheet = useDisclosure();
  return (
    <Section title={t('scheduling.video.title')}>
      <Card>
        <ListRow
          title={currentUrl || t('common.notSet')}
          subtitle={t(isAdmin ? 'scheduling.video.summary' : 'scheduling.video.adminOnly')}
          subtitleLines={0}
          leading={<IconTile icon="video" tone="violet" />}
          hasChevron={isAdmin}
          onPress={isAdmin ? sheet.open : undefined}
        />
      </Card>
      <AddressSheet
        {...sheet.props}
        title={t('scheduling.video.title')}
        message={t('scheduling.video.help')}
        label={t('scheduling.video.address')}
        submitLabel={t('common.save')}
        initialUrl={currentUrl}
        onSubmit={({ url }) => updateServer({ videoServerRequest: { url } }).unwrap()}
      />
    </Section>
  );
}
