import { Fragment, useState } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { IconTile } from '../common/IconTile';
import { ItemMenuButton } from '../common/ItemMenuButton';
import { Notice } from '../common/Notice';
import { OptionSheet } from '../common/OptionSheet';
import { Section } from '../common/Section';
import { StepConnector } from '../common/StepConnector';
import type { BuilderValues } from './builderSchema';
import { FieldCard } from './FieldCard';
import {
  canCreateContact,
  createField,
  FIELD_TYPES,
  type FieldType,
  MAX_FIELD_COUNT,
} from './fieldTypes';

export function FieldsEditor({ control }: { control: Control<BuilderValues> }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const { fields: rows, insert, move, remove } = useFieldArray({ control, name: 'fields' });
  const fields = useWatch({ control, name: 'fields' });
  const [expandedKey, setExpandedKey] = useState<string>();
  const [insertIndex, setInsertIndex] = useState(0);
  const typeSheet = useDisclosure();

  function chooseType(index: number): void {
    if (rows.length >= MAX_FIELD_COUNT) {
      return showMessage(t('forms.tooManyFields', { maxCount: MAX_FIELD_COUNT }));
    }
    setInsertIndex(index);
    typeSheet.open();
  }

  function insertField(type: FieldType): void {
    const field = createField(type, fields, t);
    insert(insertIndex, field, { focusName: `fields.${insertIndex}.label` });
    setExpandedKey(field.key);
  }

  function removeField(index: number): void {
    const field = fields[index];
    remove(index);
    showMessage(
      t('forms.fieldRemoved'),
      field && (() => insert(index, field, { shouldFocus: false })),
    );
  }

  return (
    <Section
      title={t('forms.fields.fields')}
      action={{ label: t('forms.addField'), onPress: () => chooseType(rows.length) }}
    >
      {!canCreateContact(fields) && <Notice tone="warning" message={t('forms.noContactWarning')} />}
      <View>
        {rows.map(({ id, key }, index) => (
          <Fragment key={id}>
            <FieldCard
              {...{ control, index }}
              isExpanded={key === expandedKey}
              menu={
                <ItemMenuButton
                  title={fields[index]?.label || t('forms.newField')}
                  index={index}
                  count={rows.length}
                  onMove={move}
                  onRemove={rows.length > 1 ? removeField : undefined}
                />
              }
              onPress={() => setExpandedKey(key === expandedKey ? undefined : key)}
            />
            <StepConnector
              label={t('forms.insertField', { number: index + 2 })}
              isLast={index === rows.length - 1}
              onPress={() => chooseType(index + 1)}
            />
          </Fragment>
        ))}
      </View>
      <OptionSheet
        {...typeSheet.props}
        title={t('forms.addField')}
        options={(Object.keys(FIELD_TYPES) as FieldType[]).map((value) => ({
          value,
          label: t(`forms.types.${value}`),
          leading: <IconTile icon={FIELD_TYPES[value].icon} tone={FIELD_TYPES[value].tone} />,
        }))}
        onSelect={insertField}
      />
    </Section>
  );
}
