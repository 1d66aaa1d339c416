import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import type { StatName } from '../../resources/campaigns';
import type { Campaign } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatNumber } from '../../utils/money';
import { Card } from '../common/Card';
import { KpiCard } from '../common/KpiCard';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { formatShare } from './formatting';

export const FUNNEL_STATS: Record<Campaign['channel'], StatName[]> = {
  email: ['sent', 'delivered', 'opened', 'clicked'],
  sms: ['sent', 'delivered'],
};
export const OUTCOME_STATS = [
  { name: 'bounced', icon: 'arrow-u-left-top', tone: 'error', isAlwaysShown: true },
  { name: 'unsubscribed', icon: 'account-off-outline', tone: 'warning', isAlwaysShown: true },
  { name: 'failed', icon: 'alert-circle-outline', tone: 'error', isAlwaysShown: false },
  { name: 'unknown', icon: 'help-circle-outline', tone: 'warning', isAlwaysShown: false },
  { name: 'skipped', icon: 'debug-step-over', tone: 'neutral', isAlwaysShown: false },
] as const;

/** A funnel chart and the other outcomes. Each figure opens its recipients. */
export function CampaignStats({ campaign: { id, channel, stats } }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openRecipients = (stat: StatName) =>
    navigation.navigate('CampaignRecipients', { id, stat });
  return (
    <>
      <Card variant="plain" style={styles.chart}>
        {FUNNEL_STATS[channel].map((name) => {
          const label = t(`campaigns.stats.${name}`);
          const value = formatNumber(stats[name]);
          return (
            <Touchable
              key={name}
              aria-label={`${label}: ${value}`}
              style={styles.bar}
              onPress={() => openRecipients(name)}
            >
              <View style={layout.row}>
                <Text style={layout.fill}>{label}</Text>
                {name !== 'sent' && (
                  <Text variant="secondary">{formatShare(stats[name], stats.sent)}</Text>
                )}
                <Text variant="heading">{value}</Text>
              </View>
              <ProgressBar label={label} progress={stats.sent && stats[name] / stats.sent} />
            </Touchable>
          );
        })}
        <Text variant="secondary" style={styles.bar}>
          {t(`campaigns.deliveredHelp.${channel}`)}
        </Text>
      </Card>
      <View style={layout.wrap}>
        {OUTCOME_STATS.filter(({ name, isAlwaysShown }) => isAlwaysShown || stats[name] > 0).map(
          ({ name, icon, tone }) => (
            <KpiCard
              key={name}
              {...{ icon, tone }}
              label={t(`campaigns.stats.${name}`)}
              value={formatNumber(stats[name])}
              onPress={() => openRecipients(name)}
            />
          ),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: spacing.sm },
  bar: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
