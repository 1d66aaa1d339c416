import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { CertificateRow } from '../../components/courses/CertificateRow';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { hasRowsOrError, usePagedList } from '../../hooks/usePagedList';
import { useAppNavigation } from '../../navigation/routes';
import type { Certificate } from '../../services/generated/api';

const renderRow = (certificate: Certificate) => <CertificateRow certificate={certificate} />;

/** A learner's own certificates, or for staff, everyone's. */
export default function CertificatesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLearner = useWorkspace().role === 'learner';
  const [typedSearch, setTypedSearch] = useState('');
  const search = useDebouncedValue(typedSearch.trim() || undefined);
  const url = isLearner ? '/learning/certificates' : '/certificates';
  const list = usePagedList<Certificate>(url, { search });
  const isEmpty = !typedSearch && !search && !list.isLoading && !hasRowsOrError(list);
  const action = isLearner
    ? {
        label: t('courses.myCourses'),
        onPress: () => navigation.navigate('Tabs', { screen: 'MyCourses' }),
      }
    : { label: t('courses.learners'), onPress: () => navigation.navigate('Learners') };
  return (
    <Screen
      title={t('courses.certificates')}
      headerContent={
        !isLearner &&
        !isEmpty && (
          <SearchField
            value={typedSearch}
            placeholder={t('common.search')}
            onChange={setTypedSearch}
          />
        )
      }
    >
      <PagedList
        list={list}
        renderRow={renderRow}
        empty={{
          icon: 'certificate-outline',
          title: t('courses.noCertificates'),
          message: t(isLearner ? 'courses.earnCertificate' : 'courses.noCertificatesMessage'),
          action,
        }}
        onClearFilters={typedSearch !== '' && (() => setTypedSearch(''))}
      />
    </Screen>
  );
}
