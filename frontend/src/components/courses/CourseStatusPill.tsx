import { useTranslation } from 'react-i18next';

import { Pill } from '../common/Pill';

export function CourseStatusPill({ published }: { published: boolean }) {
  const { t } = useTranslation();
  return published ? (
    <Pill tone="success" label={t('courses.published')} />
  ) : (
    <Pill label={t('courses.draft')} />
  );
}
