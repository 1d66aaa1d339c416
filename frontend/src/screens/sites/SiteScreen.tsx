import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { KpiCard } from '../../components/common/KpiCard';
import { LinkRow } from '../../components/common/LinkRow';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonKpis } from '../../components/common/SkeletonKpis';
import { SkeletonList } from '../../components/common/SkeletonList';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { PageList } from '../../components/sites/PageList';
import { SiteMenu } from '../../components/sites/SiteMenu';
import { getSiteStatus } from '../../components/sites/StatusPill';
import { useSetSitePublished } from '../../components/sites/useSetSitePublished';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecord } from '../../hooks/useRecord';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { getSitePagesParams, pagesResource } from '../../resources/pages';
import { sitesResource } from '../../resources/sites';
import type { Site } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatNumber } from '../../utils/money';
import { joinDetails } from '../../utils/text';

function SiteDetail({ site, onRefresh }: { site: Site; onRefresh(): Promise<unknown> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const setPublished = useSetSitePublished(site.id);
  const { id, customDomain, domainVerified } = site;
  const list = useRecordList(pagesResource, getSitePagesParams(id));
  const pages = list.items;
  const publishedPages = site.published ? pages.filter((page) => page.published) : [];
  const entryPage = publishedPages.find(({ path }) => path === '/') ?? publishedPages[0];
  const homePage = pages.find(({ path }) => path === '/') ?? pages[0];
  const addPage = {
    label: t('sites.addPage'),
    onPress: () => navigation.navigate('PageForm', { siteId: id }),
  };

  function renderPages() {
    if (list.isLoading) return <SkeletonList rowCount={2} />;
    if (list.error) return <ErrorState isCompact error={list.error} onRetry={list.refresh} />;
    if (pages.length > 0) return <PageList pages={pages} />;
    return (
      <Card variant="plain">
        <EmptyState
          isCompact
          icon="file-outline"
          title={t('sites.noPages')}
          message={t('sites.noPagesMessage')}
          action={{ ...addPage, icon: 'plus' }}
        />
      </Card>
    );
  }

  return (
    <Screen
      title={site.name}
      subtitle={t(`sites.statuses.${getSiteStatus(site)}`)}
      actions={[{ icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.open }]}
    >
      <ScrollContent onRefresh={() => Promise.all([onRefresh(), list.refresh()])}>
        {!site.published && (
          <Notice
            tone="warning"
            message={t('sites.offlineNotice')}
            action={{ label: t('sites.putOnline'), onPress: () => setPublished(true) }}
          />
        )}
        {site.published && homePage && !entryPage && (
          <Notice
            message={t('sites.draftNotice')}
            action={{
              label: t('sites.openEditor'),
              onPress: () => navigation.navigate('PageEditor', { id: homePage.id }),
            }}
          />
        )}
        <View style={layout.wrap}>
          <KpiCard
            icon="eye-outline"
            tone="info"
            value={formatNumber(site.viewCount)}
            label={t('sites.views')}
          />
          <KpiCard
            icon="account-plus-outline"
            tone="success"
            value={formatNumber(site.submissionCount)}
            label={t('sites.leads')}
          />
        </View>
        {entryPage && (
          <Card>
            <LinkRow title={t('forms.publicLink')} url={entryPage.publicUrl} />
          </Card>
        )}
        <Section title={t('sites.pages')} action={pages.length > 0 ? addPage : undefined}>
          {renderPages()}
        </Section>
        <Section title={t('sites.settings')}>
          <Card>
            <ListRow
              icon="palette-outline"
              title={t('sites.design')}
              subtitle={t(`sites.themes.${site.theme}`)}
              hasChevron
              onPress={() => navigation.navigate('SiteForm', { id })}
            />
            <ListRow
              icon="earth"
              title={t('sites.fields.customDomain')}
              subtitle={
                customDomain
                  ? joinDetails(
                      t(domainVerified ? 'sites.verified' : 'sites.unverified'),
                      customDomain,
                    )
                  : t('common.notSet')
              }
              hasChevron
              onPress={() => navigation.navigate('SiteDomain', { id })}
            />
          </Card>
        </Section>
      </ScrollContent>
      <SiteMenu {...menu.props} site={site} />
    </Screen>
  );
}

export default function SiteScreen() {
  const { t } = useTranslation();
  const query = useRecord(sitesResource, useRouteParams<'Site'>().id);
  return (
    <QueryScreen
      skeleton={
        <Skeleton>
          <SkeletonKpis cardCount={2} />
          <SkeletonSections rowCounts={[2, 2]} />
        </Skeleton>
      }
      query={query}
      title={t('sites.site')}
    >
      {(site) => <SiteDetail site={site} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}
