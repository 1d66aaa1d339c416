import Big from 'big.js';
import moment from 'moment';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ImageField } from '../../components/files/ImageField';
import { ImageSheet } from '../../components/files/ImageSheet';
import { positiveAmountText } from '../../components/finance/lines';
import { CurrencyField } from '../../components/form/CurrencyField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecord } from '../../hooks/useRecord';
import { useRecordActions, useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { CATEGORY_ICONS, EXPENSE_CATEGORIES, expensesResource } from '../../resources/expenses';
import type { Expense } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { DATE_FORMAT } from '../../utils/dates';
import { formatDecimalInput, parseDecimalInput } from '../../utils/money';
import { createResolver, optionalId, optionalText } from '../../utils/validation';

const schema = v.object({
  amount: positiveAmountText,
  currency: v.string(),
  category: v.picklist(EXPENSE_CATEGORIES),
  description: optionalText(200),
  vendor: optionalText(200),
  date: v.string(),
  receiptId: optionalId,
});

type ExpenseValues = v.InferOutput<typeof schema>;

function ExpenseForm({ expense, title }: { expense?: Expense; title: string }) {
  const { t } = useTranslation();
  const { currency } = useWorkspace().organization;
  const saveExpense = useSaveRecord(expensesResource, expense);
  const { deleteRecord } = useRecordActions(expensesResource);
  const receiptSheet = useDisclosure();
  // The signed URL in the cached record can have expired, so this follows the refetched one.
  const receiptUrl = useRecord(expensesResource, expense?.id).data?.receiptUrl;
  const defaultValues: ExpenseValues = expense
    ? { ...expense, amount: formatDecimalInput(expense.amount) }
    : { ...expensesResource.defaults, amount: '', currency, date: moment().format(DATE_FORMAT) };
  const form = useForm({ resolver: createResolver(schema), defaultValues });
  const { control } = form;
  const hasSavedReceipt = useWatch({ control, name: 'receiptId' }) === expense?.receiptId;
  const bindField = (name: keyof ExpenseValues) => ({
    control,
    name,
    label: t(`finance.fields.${name}`),
  });

  async function submitExpense(values: ExpenseValues): Promise<void> {
    const amount = parseDecimalInput(values.amount) ?? '0';
    await saveExpense({
      ...values,
      amount: expense && Big(expense.amount).eq(amount) ? expense.amount : amount,
    });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={submitExpense}
      onDelete={expense && (() => deleteRecord(expense, t('finance.expense.deleted')))}
    >
      <Card variant="padded">
        <View style={layout.columns}>
          <TextField
            {...bindField('amount')}
            kind="decimal"
            autoFocus={!expense}
            style={layout.fill}
          />
          <CurrencyField {...bindField('currency')} style={styles.currency} />
        </View>
        <SelectField
          {...bindField('category')}
          options={EXPENSE_CATEGORIES.map((value) => ({
            value,
            label: t(`finance.categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
        />
        <TextField {...bindField('description')} />
        <TextField {...bindField('vendor')} kind="name" />
        <DateField {...bindField('date')} />
      </Card>
      <Card variant="padded">
        <ImageField {...bindField('receiptId')} imageUrl={receiptUrl} />
        {receiptUrl && hasSavedReceipt && (
          <>
            <Button
              variant="text"
              icon="arrow-expand"
              label={t('finance.expense.viewReceipt')}
              onPress={receiptSheet.open}
            />
            <ImageSheet
              {...receiptSheet.props}
              file={{
                url: receiptUrl,
                name: t('finance.fields.receiptId'),
                contentType: 'image/jpeg',
              }}
            />
          </>
        )}
      </Card>
    </FormScreen>
  );
}

export default function ExpenseFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'ExpenseForm'>()?.id;
  const title = t(id ? 'finance.expense.name' : 'finance.expense.new');
  return (
    <RecordFormLoader resource={expensesResource} id={id} title={title}>
      {(expense) => <ExpenseForm expense={expense} title={title} />}
    </RecordFormLoader>
  );
}

const styles = StyleSheet.create({
  currency: { width: 112 },
});
