import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ContactPreview } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatPhone, joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { RowError } from './RowError';

const NO_BREAK_SPACE = '\u00a0';

export function PreviewRow({ row }: { row: ContactPreview }) {
  const { t } = useTranslation();
  if (row.error) return <RowError line={row.line} message={row.error} />;
  const phone = formatPhone(row.phone).replace(/ /g, NO_BREAK_SPACE);
  const details = [row.company, row.email, phone].filter((text) => text !== row.displayName);
  const detailText = joinDetails(...details);
  return (
    <ListRow
      leading={<Avatar name={row.displayName} />}
      title={row.displayName}
      subtitle={
        <>
          {detailText !== '' && <Text variant="secondary">{detailText}</Text>}
          {(row.tags.length > 0 || !row.emailSubscribed) && (
            <View style={[layout.wrap, styles.pills]}>
              {!row.emailSubscribed && <Pill tone="warning" label={t('imports.unsubscribed')} />}
              {row.tags.map((tag) => (
                <Pill key={tag} label={tag} />
              ))}
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  pills: { gap: spacing.xs, marginTop: spacing.xs },
});
