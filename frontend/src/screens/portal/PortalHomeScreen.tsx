import { useTranslation } from 'react-i18next';

import { OrganizationSheet } from '../../components/auth/OrganizationSheet';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { PortalHomeSections } from '../../components/portal/PortalHomeSections';
import { usePortalHome } from '../../components/portal/usePortalHome';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDisclosure } from '../../hooks/useDisclosure';

export default function PortalHomeScreen() {
  const { t } = useTranslation();
  const { user, organization } = useWorkspace();
  const { data: home, error, refresh } = usePortalHome();
  const organizationSheet = useDisclosure();
  const titleMenu = {
    label: t('auth.switchOrganization'),
    arrowPosition: 'subtitle',
    onPress: organizationSheet.open,
  } as const;
  const placeholder = error ? (
    <ErrorState error={error} onRetry={refresh} />
  ) : (
    <SkeletonSections rowCounts={[2, 1, 3]} />
  );
  return (
    <Screen
      title={t('portal.home.greeting', { name: user.displayName.split(' ')[0] })}
      subtitle={organization.name}
      titleMenu={titleMenu}
    >
      <ScrollContent onRefresh={refresh}>
        {home ? <PortalHomeSections home={home} /> : placeholder}
      </ScrollContent>
      <OrganizationSheet {...organizationSheet.props} />
    </Screen>
  );
}
