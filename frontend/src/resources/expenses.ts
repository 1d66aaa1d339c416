import type { IconName } from '../components/common/Icon';
import { i18n } from '../i18n';
import type { Expense, ExpenseRequest, ExpensesListApiArg } from '../services/generated/api';
import type { Resource } from '../store/resource';
import { includesText, joinDetails } from '../utils/text';

export type ExpenseCategory = Expense['category'];

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  advertising: 'bullhorn-outline',
  contractors: 'account-hard-hat-outline',
  equipment: 'toolbox-outline',
  fees: 'shield-check-outline',
  meals: 'silverware-fork-knife',
  office: 'office-building-outline',
  software: 'laptop',
  travel: 'car-outline',
  other: 'tag-outline',
};

export const EXPENSE_CATEGORIES = Object.keys(CATEGORY_ICONS) as ExpenseCategory[];

export const expensesResource: Resource<Expense, ExpensesListApiArg, ExpenseRequest> = {
  name: 'expenses',
  defaults: {
    description: '',
    vendor: '',
    category: 'other',
    amount: '0',
    currency: 'USD',
    date: '',
    receiptId: null,
    receiptUrl: null,
  },
  getLabel: ({ description, vendor, category }) =>
    description || vendor || i18n.t(`finance.categories.${category}`),
  filters: {
    search: ({ description, vendor }, search) =>
      includesText(joinDetails(description, vendor), search),
  },
  orderings: { date: (expense) => expense.date },
  defaultOrdering: '-date',
  isRestorable: true,
  formRoute: 'ExpenseForm',
  fieldLabelsKey: 'finance.fields',
};
