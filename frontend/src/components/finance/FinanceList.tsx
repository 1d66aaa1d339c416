import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordList } from '../../hooks/useRecordList';
import { type ExpenseCategory, expensesResource } from '../../resources/expenses';
import { invoicesResource } from '../../resources/invoices';
import { proposalsResource } from '../../resources/proposals';
import type { Invoice, Proposal } from '../../services/generated/api';
import { PagedList } from '../common/PagedList';
import { renderDocumentRow } from './DocumentRow';
import { renderExpenseRow } from './ExpenseRow';

export type FinanceTab = 'invoices' | 'proposals' | 'expenses';
export type FinanceFilter = 'unpaid' | Invoice['status'] | Proposal['status'] | ExpenseCategory;

const EMPTY_ICONS = {
  invoices: 'receipt-text-outline',
  proposals: 'file-sign',
  expenses: 'wallet-outline',
} as const;

interface FinanceListProps {
  tab: FinanceTab;
  /** A status, or an expense category, that exists on `tab`. */
  filter: FinanceFilter | undefined;
  search: string;
  renderHeader(hasListError: boolean): ReactElement;
  /** Refreshes the header's data along with the list. */
  onRefresh(): Promise<unknown>;
  onClearFilters(): void;
}

export function FinanceList(props: FinanceListProps) {
  const { tab, filter, search, renderHeader, onRefresh, onClearFilters } = props;
  const { t } = useTranslation();
  const isSkipped = (name: FinanceTab) => ({ skip: tab !== name });
  const invoiceFilter =
    filter === 'unpaid' ? { isUnpaid: true } : { status: filter as Invoice['status'] };
  const invoices = useRecordList(
    invoicesResource,
    { search, ...invoiceFilter },
    isSkipped('invoices'),
  );
  const proposals = useRecordList(
    proposalsResource,
    { search, status: filter as Proposal['status'] },
    isSkipped('proposals'),
  );
  const expenses = useRecordList(
    expensesResource,
    { search, category: filter as ExpenseCategory },
    isSkipped('expenses'),
  );
  const list = { invoices, proposals, expenses }[tab];
  const refresh = () => Promise.all([onRefresh(), list.refresh()]);
  const listProps = {
    header: renderHeader(list.error !== undefined),
    empty: {
      icon: EMPTY_ICONS[tab],
      title: t(`finance.empty.${tab}.title`),
      message: t(`finance.empty.${tab}.message`),
    },
    onClearFilters: Boolean(filter || search) && onClearFilters,
  };
  return tab === 'expenses' ? (
    <PagedList {...listProps} list={{ ...expenses, refresh }} renderRow={renderExpenseRow} />
  ) : (
    <PagedList<Invoice | Proposal>
      {...listProps}
      list={{ ...(tab === 'invoices' ? invoices : proposals), refresh }}
      renderRow={renderDocumentRow}
    />
  );
}
