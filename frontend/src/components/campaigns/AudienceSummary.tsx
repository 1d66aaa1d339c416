import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';
import { formatNumber } from '../../utils/money';
import { Avatar } from '../common/Avatar';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { type AudienceChoice, useAudience } from './useAudience';

/** The live recipient count, with a sheet of who is excluded and why. */
export function AudienceSummary(choice: AudienceChoice) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const { data: audience, error, refresh } = useAudience(choice);
  if (!choice.audienceTag) return null;
  if (!audience) {
    if (error) return <ErrorNotice error={error} onRetry={refresh} />;
    const message = t('campaigns.audience.counting');
    return <Notice tone="neutral" icon="account-multiple-outline" message={message} />;
  }
  const { recipientCount: count, exclusions } = audience;
  const excludedCount = exclusions.reduce((sum, exclusion) => sum + exclusion.count, 0);
  const excludedLabel = t('campaigns.audience.excluded', {
    count: excludedCount,
    number: formatNumber(excludedCount),
  });
  return (
    <>
      <Notice
        tone={count > 0 ? 'info' : 'warning'}
        icon="account-multiple-outline"
        message={
          count > 0
            ? t('campaigns.audience.recipients', { count, number: formatNumber(count) })
            : t('campaigns.audience.nobody')
        }
        action={excludedCount > 0 ? { label: excludedLabel, onPress: sheet.open } : undefined}
      />
      <MenuSheet {...sheet.props} title={excludedLabel}>
        {exclusions.map(({ reason, message, count: reasonCount, contacts }) => (
          <Fragment key={reason}>
            <View style={styles.heading}>
              <Text variant="action" role="heading">
                {message}
              </Text>
              {reasonCount > contacts.length && (
                <Text variant="secondary">
                  {t('campaigns.audience.firstOf', {
                    shown: contacts.length,
                    total: formatNumber(reasonCount),
                  })}
                </Text>
              )}
            </View>
            {contacts.map(({ id, displayName }) => (
              <MenuRow
                key={id}
                title={displayName}
                leading={<Avatar name={displayName} size={32} />}
                hasChevron
                onPress={() => navigation.navigate('Contact', { id })}
              />
            ))}
          </Fragment>
        ))}
      </MenuSheet>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
