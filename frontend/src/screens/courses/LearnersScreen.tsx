import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/common/ChipRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { LearnerRow } from '../../components/courses/LearnerRow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { hasRowsOrError, usePagedList } from '../../hooks/usePagedList';
import { useRecord } from '../../hooks/useRecord';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { coursesResource } from '../../resources/courses';
import type { Enrollment } from '../../services/generated/api';

const PROGRESS_RANGES = {
  all: {},
  inProgress: { minProgress: 1, maxProgress: 99 },
  completed: { minProgress: 100 },
  notStarted: { maxProgress: 0 },
};

type RangeName = keyof typeof PROGRESS_RANGES;

const renderRow = (enrollment: Enrollment) => <LearnerRow enrollment={enrollment} />;

export default function LearnersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const courseId = useRouteParams<'Learners'>()?.courseId;
  const course = useRecord(coursesResource, courseId).data;
  const [typedSearch, setTypedSearch] = useState('');
  const [rangeName, setRangeName] = useState<RangeName>('all');
  const search = useDebouncedValue(typedSearch.trim() || undefined);
  const params = { courseId, search, ...PROGRESS_RANGES[rangeName] };
  const list = usePagedList<Enrollment>('/enrollments', params);
  const isFiltered = typedSearch !== '' || search !== undefined || rangeName !== 'all';
  const hasControls = isFiltered || list.isLoading || hasRowsOrError(list);
  const openForm = () => navigation.navigate('EnrollmentForm', { courseId });
  const enrollLabel = t('courses.enrollLearners');

  function clearFilters(): void {
    setTypedSearch('');
    setRangeName('all');
  }

  return (
    <Screen
      title={t('courses.learners')}
      subtitle={course?.title}
      headerContent={
        hasControls && (
          <SearchField
            value={typedSearch}
            placeholder={t('common.search')}
            onChange={setTypedSearch}
          />
        )
      }
      fab={
        hasControls && {
          label: t('courses.enroll'),
          accessibilityLabel: enrollLabel,
          onPress: openForm,
        }
      }
    >
      {hasControls && (
        <ChipRow
          options={(Object.keys(PROGRESS_RANGES) as RangeName[]).map((value) => ({
            value,
            label: value === 'all' ? t('common.all') : t(`courses.${value}`),
          }))}
          value={rangeName}
          onChange={setRangeName}
        />
      )}
      <PagedList
        list={list}
        renderRow={renderRow}
        empty={{
          icon: 'account-group-outline',
          title: t('courses.noLearners'),
          message: t('courses.noLearnersMessage'),
          action: { label: enrollLabel, icon: 'plus', onPress: openForm },
        }}
        onClearFilters={isFiltered && clearFilters}
      />
    </Screen>
  );
}
