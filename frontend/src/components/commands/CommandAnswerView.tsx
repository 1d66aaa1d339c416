import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { CommandAnswer } from '../../services/generated/api';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const RESOURCE_ICONS: Record<string, IconName> = {
  deals: 'view-column-outline',
  tasks: 'check-circle-outline',
  invoices: 'receipt-text-outline',
  meetings: 'calendar-outline',
  courses: 'school-outline',
};

interface CommandAnswerViewProps {
  answer: CommandAnswer;
  onOpen(): void;
}

export function CommandAnswerView({ answer, onOpen }: CommandAnswerViewProps) {
  const { title, period, total, count, rows } = answer;
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();

  function describeCount(): string {
    if (count === null) return '';
    if (count === 0) return t('commands.noResults');
    return t(count > rows.length ? 'commands.partialCount' : 'commands.resultCount', {
      count,
      shownCount: rows.length,
    });
  }

  return (
    <Section title={title}>
      <Card variant="padded" isOutlined>
        <View>
          {total !== '' && <Text variant="title">{total}</Text>}
          <Text color="secondary">{joinDetails(describeCount(), period)}</Text>
        </View>
      </Card>
      {rows.length > 0 && (
        <Card isOutlined>
          {rows.map(({ id, resource, label, detail }) => (
            <ListRow
              key={id}
              hasChevron
              icon={RESOURCE_ICONS[resource]}
              leading={<Avatar name={label} />}
              title={label}
              subtitle={detail}
              onPress={() => {
                onOpen();
                getOpenHandler(resource, id)?.();
              }}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
