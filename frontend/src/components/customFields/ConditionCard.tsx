import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CustomField } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import {
  type CustomCondition,
  hasOperand,
  type Operator,
  OPERATORS,
} from '../../utils/customConditions';
import { findValueError } from '../../utils/customValues';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { SelectInput } from '../form/SelectInput';
import { CustomValueInput } from './CustomValueInput';
import { VALUE_TYPES } from './valueTypes';

interface ConditionCardProps {
  /** Undefined for a field that was deleted after the condition was saved. */
  field: CustomField | undefined;
  condition: CustomCondition;
  onChange(condition: CustomCondition): void;
  onRemove(): void;
}

/** A link is compared with any part of an address, which need not be an address itself. */
export function findOperandError(field: CustomField, { value }: CustomCondition) {
  return field.valueType === 'link' ? undefined : findValueError(field, value);
}

export function ConditionCard({ field, condition, onChange, onRemove }: ConditionCardProps) {
  const { t } = useTranslation();
  const label = field?.label ?? t('customFields.deletedField');

  function getOperatorLabel(operator: Operator): string {
    if (field?.valueType === 'date' && (operator === 'gte' || operator === 'lte')) {
      return t(`customFields.dateOperators.${operator}`);
    }
    if (field?.valueType === 'checkbox')
      return t(operator === 'is_set' ? 'common.yes' : 'common.no');
    return t(`customFields.operators.${operator}`);
  }

  return (
    <Card variant="padded" isOutlined>
      <View style={[layout.row, styles.header]}>
        <Icon name={field ? VALUE_TYPES[field.valueType].icon : 'alert-outline'} size={20} />
        <Text variant="action" style={layout.fill}>
          {label}
        </Text>
        <IconButton icon="close" label={t('common.removeItem', { label })} onPress={onRemove} />
      </View>
      {field && (
        <SelectInput<Operator>
          label={t('customFields.operator')}
          options={OPERATORS[field.valueType].map((operator) => ({
            value: operator,
            label: getOperatorLabel(operator),
          }))}
          value={condition.operator}
          onChange={(operator) => onChange({ ...condition, operator })}
        />
      )}
      {field && hasOperand(condition.operator) && (
        <CustomValueInput
          field={field}
          label={t('customFields.value')}
          value={condition.value}
          error={findOperandError(field, condition)}
          onChange={(value) => onChange({ ...condition, value })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.md, marginEnd: -spacing.md },
});
