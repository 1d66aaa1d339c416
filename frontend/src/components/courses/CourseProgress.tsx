import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Enrollment } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface CourseProgressProps {
  enrollment: Pick<Enrollment, 'progress' | 'lessonCount' | 'completedLessonIds'>;
}

export function CourseProgress({ enrollment }: CourseProgressProps) {
  const { t } = useTranslation();
  const { progress, lessonCount: count, completedLessonIds } = enrollment;
  return (
    <View style={styles.stack}>
      <View style={layout.row}>
        <Text variant="secondary" color="secondary" style={layout.fill}>
          {t('courses.lessonProgress', { count, completedCount: completedLessonIds.length })}
        </Text>
        <Text variant="action">{t('courses.percent', { percent: progress })}</Text>
      </View>
      <ProgressBar progress={progress / 100} label={t('courses.progress')} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.xs } });
