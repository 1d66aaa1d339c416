import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCustomFields } from '../../hooks/useCustomFields';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { CustomField } from '../../services/generated/api';
import { spacing } from '../../styles/tokens';
import {
  type CustomCondition,
  hasOperand,
  MAX_CONDITION_COUNT,
  OPERATORS,
  parseConditions,
  serializeConditions,
} from '../../utils/customConditions';
import type { RecordType } from '../../utils/customValues';
import { Button } from '../common/Button';
import { OptionSheet } from '../common/OptionSheet';
import { Section } from '../common/Section';
import { ConditionCard, findOperandError } from './ConditionCard';
import { VALUE_TYPES } from './valueTypes';

interface CustomConditionsEditorProps {
  recordType: RecordType;
  /** The `custom` list parameter. A condition joins it once it is complete. */
  value: string | undefined;
  onChange(value: string | undefined): void;
}

interface Draft {
  id: string;
  condition: CustomCondition;
}

const createDraft = (condition: CustomCondition): Draft => ({ id: randomUUID(), condition });
const createState = (value: string | undefined) => ({
  value,
  drafts: parseConditions(value).map(createDraft),
});

export function CustomConditionsEditor(props: CustomConditionsEditorProps) {
  const { recordType, onChange } = props;
  const value = props.value || undefined;
  const { t } = useTranslation();
  const fields = useCustomFields(recordType).items;
  const sheet = useDisclosure();
  const [state, setState] = useState(() => createState(value));
  if (state.value !== value) setState(createState(value));
  const { drafts } = state;
  const findField = ({ key }: CustomCondition) => fields.find((field) => field.key === key);

  function isComplete(condition: CustomCondition): boolean {
    const field = findField(condition);
    if (!field || !hasOperand(condition.operator)) return true;
    return condition.value !== null && !findOperandError(field, condition);
  }

  function changeDrafts(newDrafts: Draft[]): void {
    const conditions = newDrafts.map(({ condition }) => condition).filter(isComplete);
    const newValue = serializeConditions(conditions);
    setState({ value: newValue, drafts: newDrafts });
    if (newValue !== value) onChange(newValue);
  }

  function addCondition({ key, valueType }: CustomField): void {
    changeDrafts([...drafts, createDraft({ key, operator: OPERATORS[valueType][0], value: null })]);
  }

  if (fields.length === 0 && drafts.length === 0) return null;
  return (
    <Section title={t('customFields.title')}>
      {drafts.map(({ id, condition }) => (
        <ConditionCard
          key={id}
          field={findField(condition)}
          condition={condition}
          onChange={(changed) =>
            changeDrafts(drafts.map((each) => (each.id === id ? { id, condition: changed } : each)))
          }
          onRemove={() => changeDrafts(drafts.filter((each) => each.id !== id))}
        />
      ))}
      <Button
        variant="text"
        icon="plus"
        label={t('customFields.addCondition')}
        disabled={drafts.length >= MAX_CONDITION_COUNT || fields.length === 0}
        style={styles.addButton}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('customFields.addCondition')}
        options={fields.map(({ key, label, valueType }) => ({
          value: key,
          label,
          icon: VALUE_TYPES[valueType].icon,
        }))}
        onSelect={(key) => fields.filter((field) => field.key === key).forEach(addCondition)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginStart: -spacing.sm },
});
