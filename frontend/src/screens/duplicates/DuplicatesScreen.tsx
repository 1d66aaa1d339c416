import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { PairRow } from '../../components/duplicates/PairRow';
import { usePagedList } from '../../hooks/usePagedList';
import type { DuplicatePair } from '../../services/generated/api';

const renderPair = (pair: DuplicatePair) => <PairRow key={pair.id} pair={pair} />;

export default function DuplicatesScreen() {
  const { t } = useTranslation();
  const list = usePagedList<DuplicatePair>('/duplicates', {});
  return (
    <Screen title={t('duplicates.title')} subtitle={t('duplicates.subtitle')}>
      <PagedList
        list={list}
        renderRow={renderPair}
        skeleton={<SkeletonSections rowCounts={[2, 2]} />}
        empty={{
          icon: 'account-check-outline',
          tone: 'success',
          title: t('duplicates.empty'),
          message: t('duplicates.emptyMessage'),
        }}
      />
    </Screen>
  );
}
