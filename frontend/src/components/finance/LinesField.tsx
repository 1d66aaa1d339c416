import { useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { Line } from '../../services/generated/api';
import { moveItem } from '../../utils/arrays';
import { computeTotals } from '../../utils/documentTotals';
import { Card } from '../common/Card';
import { ItemMenuButton } from '../common/ItemMenuButton';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { FieldMessage } from '../form/FieldMessage';
import { CatalogChips } from './CatalogChips';
import { LineRow } from './LineRow';
import { MAX_LINE_COUNT } from './lines';
import { LineSheet } from './LineSheet';
import { TotalsCard } from './TotalsCard';

interface LinesFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  currency: string;
}

interface LineEdit {
  key: number;
  index: number;
  line: Line;
  isNew: boolean;
}

/** Edits a document's items, and shows their live totals. */
export function LinesField<Values extends FieldValues>(props: LinesFieldProps<Values>) {
  const { control, name, currency } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const lines: Line[] = field.value;
  const sheet = useDisclosure();
  const [edit, setEdit] = useState<LineEdit>();
  const canAdd = lines.length < MAX_LINE_COUNT;

  function editLine(index: number, line: Line): void {
    setEdit({ key: (edit?.key ?? 0) + 1, index, line, isNew: index === lines.length });
    sheet.open();
  }

  function addLine(desc: string, unitPrice: string): void {
    const taxRate = lines.at(-1)?.taxRate ?? '0';
    editLine(lines.length, { desc, unitPrice, taxRate, qty: '1', discountRate: '0' });
  }

  function spliceLines(index: number, ...replacements: Line[]): void {
    field.onChange([...lines.slice(0, index), ...replacements, ...lines.slice(index + 1)]);
  }

  const addDiscount = () => addLine(t('finance.lines.discount'), '-');
  const canDiscount = canAdd && lines.length > 0;
  return (
    <>
      <Section
        title={t('finance.fields.lines')}
        action={
          canDiscount ? { label: t('finance.lines.addDiscount'), onPress: addDiscount } : undefined
        }
      >
        <Card>
          {lines.map((line, index) => (
            <LineRow
              key={index}
              line={line}
              currency={currency}
              trailingControl={
                <ItemMenuButton
                  title={line.desc}
                  index={index}
                  count={lines.length}
                  onMove={(from, to) => field.onChange(moveItem(lines, from, to))}
                  onRemove={spliceLines}
                />
              }
              onPress={() => editLine(index, line)}
            />
          ))}
          {canAdd && (
            <ListRow
              icon="plus"
              title={t('finance.lines.add')}
              titleColor="primary"
              onPress={() => addLine('', '')}
            />
          )}
        </Card>
        <FieldMessage error={fieldState.error?.message} />
      </Section>
      {lines.length === 0 && <CatalogChips onSelect={(line) => field.onChange([line])} />}
      <TotalsCard lines={lines} currency={currency} {...computeTotals(lines, currency)} />
      {edit && (
        <LineSheet
          key={edit.key}
          {...sheet.props}
          line={edit.line}
          isNew={edit.isNew}
          currency={currency}
          onSubmit={(line) => spliceLines(edit.index, line)}
        />
      )}
    </>
  );
}
