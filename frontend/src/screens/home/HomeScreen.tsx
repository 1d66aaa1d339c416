import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrganizationSheet } from '../../components/auth/OrganizationSheet';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonKpis } from '../../components/common/SkeletonKpis';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { hasSlotContent } from '../../features/registry';
import { Slot } from '../../features/Slot';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDisclosure } from '../../hooks/useDisclosure';
import { api } from '../../services/generated/api';
import { layout } from '../../styles/layout';

function getDayPeriod(): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date().getHours();
  return hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
}

export default function HomeScreen() {
  const { t } = useTranslation();
  const { user, organization, role } = useWorkspace();
  const {
    data: home,
    requestedAt,
    error,
    refresh,
  } = useCachedQuery(api.endpoints.homeRetrieve, undefined);
  const organizationSheet = useDisclosure();
  return (
    <Screen
      title={t(`home.greetings.${getDayPeriod()}`, { name: user.displayName.split(' ')[0] })}
      subtitle={organization.name}
      titleMenu={{
        label: t('auth.switchOrganization'),
        arrowPosition: 'subtitle',
        onPress: organizationSheet.open,
      }}
      actionContent={<Slot name="homeAction" props={{}} />}
      headerContent={hasSlotContent('homeHeader', role) && <Slot name="homeHeader" props={{}} />}
    >
      <ScrollContent onRefresh={refresh}>
        {home ? (
          <>
            {hasSlotContent('homeKpi', role) && (
              <View style={layout.wrap}>
                <Slot name="homeKpi" props={{ home, requestedAt }} />
              </View>
            )}
            <Slot name="homeSection" props={{ home, requestedAt }} />
          </>
        ) : error ? (
          <ErrorState error={error} onRetry={refresh} />
        ) : (
          <Skeleton>
            {hasSlotContent('homeKpi', role) && <SkeletonKpis cardCount={3} />}
            <SkeletonSections rowCounts={[3, 4]} />
          </Skeleton>
        )}
      </ScrollContent>
      <OrganizationSheet {...organizationSheet.props} />
    </Screen>
  );
}
