import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { catalogItemsResource } from '../../resources/catalogItems';
import type { Line } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { computeLineAmount } from '../../utils/documentTotals';
import { formatMoney } from '../../utils/money';
import { createResolver } from '../../utils/validation';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { AmountLine } from './AmountLine';
import { CatalogChips } from './CatalogChips';
import { formatLineText, isDiscount, lineSchema, type LineText, parseLineText } from './lines';

const schema = v.object({ ...lineSchema.entries, savesToCatalog: v.boolean() });

interface LineSheetProps {
  isVisible: boolean;
  /** The values that the form opens with. Give the sheet a new key for each edit. */
  line: Line;
  isNew: boolean;
  currency: string;
  onSubmit(line: Line): void;
  onClose(): void;
}

export function LineSheet({ isVisible, line, isNew, currency, onSubmit, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const saveCatalogItem = useSaveRecord(catalogItemsResource);
  const defaultValues = { ...formatLineText(line), savesToCatalog: false };
  const form = useForm({ resolver: createResolver(schema), defaultValues });
  const { control } = form;
  const { submitForm, isSubmitting, isDirty, errorMessage } = useFormSubmit(form);
  const isNegative = isDiscount(line);
  const text = { ...defaultValues, ...useWatch({ control }) };
  const amount = computeLineAmount(parseLineText(text, isNegative), currency);
  const bindNumber = (name: keyof LineText) =>
    ({
      control,
      name,
      label: t(`finance.fields.${name}`),
      kind: 'decimal',
      style: layout.fill,
    }) as const;

  async function submitLine(values: v.InferOutput<typeof schema>): Promise<void> {
    const edited = parseLineText(values, isNegative);
    const { desc, unitPrice, taxRate } = edited;
    if (values.savesToCatalog) await saveCatalogItem({ desc, unitPrice, taxRate });
    onSubmit(edited);
    onClose();
  }

  async function closeSheet(): Promise<void> {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    };
    if (!isDirty || (await confirm(question))) onClose();
  }

  function fillFromCatalog(savedLine: Line): void {
    const { desc, unitPrice, taxRate } = formatLineText(savedLine);
    form.reset({ ...text, desc, unitPrice, taxRate }, { keepDefaultValues: true });
  }

  const title = t(isNegative ? 'finance.lines.discount' : 'finance.lines.item');
  return (
    <Sheet isVisible={isVisible} title={title} variant="padded" onClose={closeSheet}>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <TextField
        control={control}
        name="desc"
        label={t('finance.fields.desc')}
        {...(isNegative ? { wrapsText: true } : { multiline: true })}
        autoFocus={isNew && !isNegative}
      />
      {isNegative ? (
        <View style={layout.columns}>
          <TextField
            {...bindNumber('unitPrice')}
            label={t('finance.fields.amount')}
            autoFocus={isNew}
          />
          <TextField {...bindNumber('taxRate')} />
        </View>
      ) : (
        <>
          {isNew && <CatalogChips search={text.desc} onSelect={fillFromCatalog} />}
          <View style={layout.columns}>
            <TextField {...bindNumber('qty')} />
            <TextField {...bindNumber('unitPrice')} />
          </View>
          <View style={layout.columns}>
            <TextField {...bindNumber('taxRate')} />
            <TextField {...bindNumber('discountRate')} />
          </View>
          <SwitchField control={control} name="savesToCatalog" label={t('finance.lines.save')} />
          <AmountLine
            isTotal
            label={t('finance.fields.amount')}
            value={formatMoney(amount, currency)}
          />
        </>
      )}
      <Button
        label={t('common.done')}
        isLoading={isSubmitting}
        onPress={() => submitForm(submitLine)}
      />
    </Sheet>
  );
}
