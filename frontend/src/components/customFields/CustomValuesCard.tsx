import { useCustomFields } from '../../hooks/useCustomFields';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { Contact, Deal } from '../../services/generated/api';
import { formatCustomValue, getCustomValue, type RecordType } from '../../utils/customValues';
import { getWebUrl } from '../../utils/links';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { Icon } from '../common/Icon';
import { VALUE_TYPES } from './valueTypes';

interface CustomValuesCardProps {
  recordType: RecordType;
  record: Contact | Deal;
}

/** The custom values that are filled in, on a detail screen. */
export function CustomValuesCard({ recordType, record }: CustomValuesCardProps) {
  const openUrl = useOpenUrl();
  const fields = useCustomFields(recordType).items.filter(
    ({ key }) => getCustomValue(record, key) !== null,
  );
  if (fields.length === 0) return null;
  return (
    <Card>
      {fields.map((field) => {
        const value = getCustomValue(record, field.key);
        const isLink = field.valueType === 'link';
        return (
          <DetailRow
            key={field.key}
            icon={VALUE_TYPES[field.valueType].icon}
            label={field.label}
            value={formatCustomValue(field, value)}
            trailing={isLink && <Icon name="arrow-top-right" color="primary" size={20} />}
            onPress={isLink ? () => openUrl(getWebUrl(String(value))) : undefined}
          />
        );
      })}
    </Card>
  );
}
