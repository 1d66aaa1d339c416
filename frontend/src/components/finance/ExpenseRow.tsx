import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { CATEGORY_ICONS, expensesResource } from '../../resources/expenses';
import type { Expense } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SyncStatus } from '../common/SyncStatus';
import { Text } from '../common/Text';

function ExpenseRow({ expense }: { expense: Expense }) {
  // The formatters read the active language, so the row must render again when it changes.
  useTranslation();
  const navigation = useAppNavigation();
  const details = joinDetails(formatDate(expense.date), expense.description && expense.vendor);
  return (
    <ListRow
      title={expensesResource.getLabel(expense)}
      subtitle={<SyncStatus recordId={expense.id}>{details}</SyncStatus>}
      leading={<IconTile icon={CATEGORY_ICONS[expense.category]} tone="warning" />}
      trailing={
        <>
          {expense.receiptId && <Icon name="paperclip" size={16} />}
          <Text variant="action">{formatMoney(expense.amount, expense.currency)}</Text>
        </>
      }
      onPress={() => navigation.navigate('ExpenseForm', { id: expense.id })}
    />
  );
}

export const renderExpenseRow = (expense: Expense) => <ExpenseRow expense={expense} />;
