import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { useAppNavigation } from '../../navigation/routes';
import type { Enrollment } from '../../services/generated/api';
import { spacing } from '../../styles/tokens';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

export function LearnerRow({ enrollment }: { enrollment: Enrollment }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { id, contactName, progress, certificateId } = enrollment;
  const hasNoAccess = !enrollment.learnerUserId && !enrollment.isInvitationDue;
  const percent = t('courses.percent', { percent: progress });
  return (
    <ListRow
      title={contactName}
      leading={<Avatar name={contactName} />}
      subtitle={
        <View style={styles.details}>
          <Text variant="secondary" color="secondary" numberOfLines={1}>
            {enrollment.courseTitle}
          </Text>
          <ProgressBar progress={progress / 100} label={t('courses.progress')} />
        </View>
      }
      trailing={
        <View style={[styles.status, !isLargeText && styles.trailingStatus]}>
          {hasNoAccess ? (
            <Pill tone="warning" label={t('courses.noAccess')} />
          ) : certificateId ? (
            <Pill
              tone="success"
              icon="certificate"
              label={percent}
              accessibilityLabel={`${percent}, ${t('courses.certificateIssued')}`}
            />
          ) : (
            <Pill tone={progress > 0 ? 'info' : 'neutral'} label={percent} />
          )}
        </View>
      }
      onPress={() => navigation.navigate('Enrollment', { id })}
    />
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs, paddingBottom: spacing.xs },
  status: { minWidth: 76, flexDirection: 'row' },
  trailingStatus: { justifyContent: 'flex-end' },
});
