import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { Certificate } from '../../services/generated/api';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function CertificateCard({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation();
  const { organization } = useWorkspace();
  const palette = usePalette();
  const color = certificate.revokedAt ? 'secondary' : 'primary';
  const borderColor = certificate.revokedAt ? palette.outline : palette.primary;
  return (
    <Card variant="padded">
      <View style={[styles.frame, { borderColor }]}>
        <Icon name="seal" color={color} size={64} />
        <Text variant="action" color={color} isCentered>
          {t('courses.certificateOfCompletion')}
        </Text>
        <Text variant="display" isCentered>
          {certificate.learnerName}
        </Text>
        <Text variant="secondary" color="secondary" isCentered>
          {t('courses.hasCompleted')}
        </Text>
        <Text variant="title" isCentered>
          {certificate.courseTitle}
        </Text>
        <View style={styles.footer}>
          <Text variant="action" isCentered>
            {joinDetails(organization.name, formatDate(certificate.createdAt))}
          </Text>
          <Text variant="secondary" color="secondary" isCentered selectable>
            {certificate.code}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    borderWidth: 2,
    borderRadius: radius.chip,
  },
  footer: { marginTop: spacing.lg, gap: spacing.xs },
});
