import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { Certificate } from '../../services/generated/api';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const MAX_DISPLAY_NAME_LENGTH = 24;

export function CertificateCard({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation();
  const { organization } = useWorkspace();
  const palette = usePalette();
  const color = certificate.revokedAt ? 'secondary' : 'primary';
  const borderColor = certificate.revokedAt ? palette.outline : palette.primary;
  const isLongName = certificate.learnerName.length > MAX_DISPLAY_NAME_LENGTH;
  return (
    <Card variant="padded">
      <View style={[styles.frame, { borderColor }]}>
        <View style={styles.seal}>
          <Icon name="seal" color={color} size={64} />
        </View>
        <Text variant="action" color={color} isCentered>
          {t('courses.certificateOfCompletion')}
        </Text>
        <Text variant={isLongName ? 'title' : 'display'} isCentered>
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
            {organization.name}
          </Text>
          <Text variant="secondary" isCentered>
            {moment(certificate.createdAt).format('LL')}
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
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    borderWidth: 2,
    borderRadius: radius.chip,
  },
  seal: { alignSelf: 'center' },
  footer: { marginTop: spacing.lg, gap: spacing.xs },
});
