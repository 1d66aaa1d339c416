import { useTranslation } from 'react-i18next';

import { OrganizationSheet } from '../../components/auth/OrganizationSheet';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { LanguageRow } from '../../components/home/LanguageRow';
import { MenuGrid } from '../../components/home/MenuGrid';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { listContributions } from '../../features/registry';
import type { MenuItem } from '../../features/types';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSignOut } from '../../hooks/useSignOut';
import { openRoute, useAppNavigation } from '../../navigation/routes';
import { joinDetails } from '../../utils/text';

const GRID_SECTIONS = ['work', 'grow', 'deliver'] as const;

export default function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, organization, role } = useWorkspace();
  const organizationSheet = useDisclosure();
  const signOut = useSignOut();
  const listItems = (section: MenuItem['section']) =>
    listContributions('menuItems', role).filter((item) => item.section === section);
  return (
    <Screen title={t('home.more')}>
      <ScrollContent>
        <Card>
          <ListRow
            title={user.displayName}
            subtitle={joinDetails(t(`common.roles.${role}`), organization.name)}
            leading={<Avatar name={user.displayName} />}
            trailing={<Icon name="swap-horizontal" />}
            onPress={organizationSheet.open}
          />
        </Card>
        {GRID_SECTIONS.filter((section) => listItems(section).length > 0).map((section) => (
          <Section key={section} title={t(`home.sections.${section}`)}>
            <MenuGrid items={listItems(section)} />
          </Section>
        ))}
        <Card>
          {listItems('settings').map(({ route, labelKey, icon }) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(labelKey)}
              hasChevron
              onPress={() => openRoute(navigation, route)}
            />
          ))}
          <LanguageRow />
          <ListRow icon="logout" title={t('auth.signOut')} titleColor="error" onPress={signOut} />
        </Card>
      </ScrollContent>
      <OrganizationSheet {...organizationSheet.props} />
    </Screen>
  );
}
