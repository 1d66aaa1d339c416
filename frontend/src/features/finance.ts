import type { IconName } from '../components/common/Icon';
import type { TranslationKey } from '../i18n';
import { catalogItemsResource } from '../resources/catalogItems';
import { expensesResource } from '../resources/expenses';
import { invoicesResource } from '../resources/invoices';
import { proposalsResource } from '../resources/proposals';
import type { Tone } from '../styles/tokens';
import { formatMoney } from '../utils/money';
import { ADMIN_ROLES, TEAM_ROLES } from '../utils/roles';
import { joinDetails } from '../utils/text';
import type { Feature, ScreenDefinition } from './types';

type DocumentFormParams = { id?: string; contactId?: string; dealId?: string } | undefined;

declare module '../navigation/routes' {
  interface RouteParams {
    Finance: { filter?: 'overdue' } | undefined;
    FinanceReport: { currency?: string } | undefined;
    FinanceSettings: undefined;
    Invoice: { id: string };
    InvoiceForm: DocumentFormParams;
    PaymentForm: { id: string; kind?: 'refund' };
    Proposal: { id: string };
    ProposalForm: DocumentFormParams;
    SendInvoice: { id: string };
    SendProposal: { id: string };
    ExpenseForm: { id?: string } | undefined;
    Catalog: undefined;
    CatalogItemForm: { id?: string } | undefined;
  }
}

const screens: (Omit<ScreenDefinition, 'roles'> & Partial<ScreenDefinition>)[] = [
  {
    name: 'Finance',
    path: 'finance',
    getComponent: () => require('../screens/finance/FinanceScreen').default,
  },
  {
    name: 'FinanceReport',
    path: 'finance/report',
    getComponent: () => require('../screens/finance/FinanceReportScreen').default,
  },
  {
    name: 'FinanceSettings',
    path: 'finance/settings',
    roles: ADMIN_ROLES,
    getComponent: () => require('../screens/finance/FinanceSettingsScreen').default,
  },
  {
    name: 'Invoice',
    path: 'invoices/:id',
    resourceName: 'invoices',
    getComponent: () => require('../screens/finance/InvoiceScreen').default,
  },
  {
    name: 'InvoiceForm',
    path: 'invoice-form/:id?',
    getComponent: () => require('../screens/finance/InvoiceFormScreen').default,
  },
  {
    name: 'SendInvoice',
    path: 'invoices/:id/send',
    getComponent: () => require('../screens/finance/SendInvoiceScreen').default,
  },
  {
    name: 'PaymentForm',
    path: 'invoices/:id/payment',
    getComponent: () => require('../screens/finance/PaymentFormScreen').default,
  },
  {
    name: 'Proposal',
    path: 'proposals/:id',
    resourceName: 'proposals',
    getComponent: () => require('../screens/finance/ProposalScreen').default,
  },
  {
    name: 'ProposalForm',
    path: 'proposal-form/:id?',
    getComponent: () => require('../screens/finance/ProposalFormScreen').default,
  },
  {
    name: 'SendProposal',
    path: 'proposals/:id/send',
    getComponent: () => require('../screens/finance/SendProposalScreen').default,
  },
  {
    name: 'ExpenseForm',
    path: 'expenses/:id?',
    resourceName: 'expenses',
    getComponent: () => require('../screens/finance/ExpenseFormScreen').default,
  },
  {
    name: 'Catalog',
    path: 'catalog-items',
    getComponent: () => require('../screens/finance/CatalogScreen').default,
  },
  {
    name: 'CatalogItemForm',
    path: 'catalog-item-form/:id?',
    getComponent: () => require('../screens/finance/CatalogItemFormScreen').default,
  },
];

const TIMELINE_EVENTS: [type: string, icon: IconName, tone: Tone, titleKey: TranslationKey][] = [
  ['invoice.created', 'receipt-text', 'neutral', 'finance.events.invoiceCreated'],
  ['invoice.sent', 'receipt-text', 'info', 'finance.events.invoiceSent'],
  ['invoice.reminded', 'bell-ring', 'warning', 'finance.events.invoiceReminded'],
  ['invoice.overdue', 'alert-circle', 'error', 'finance.events.invoiceOverdue'],
  ['invoice.paid', 'check-circle', 'success', 'finance.events.invoicePaid'],
  ['invoice.voided', 'cancel', 'neutral', 'finance.events.invoiceVoided'],
  ['payment.received', 'cash', 'success', 'finance.events.paymentReceived'],
  ['payment.refunded', 'cash-refund', 'warning', 'finance.events.paymentRefunded'],
  ['proposal.sent', 'file-sign', 'violet', 'finance.events.proposalSent'],
  ['proposal.accepted', 'file-sign', 'success', 'finance.events.proposalAccepted'],
  ['proposal.declined', 'file-sign', 'error', 'finance.events.proposalDeclined'],
];

export const financeFeature: Feature = {
  resources: [invoicesResource, proposalsResource, expensesResource, catalogItemsResource],
  dependentTags: {
    invoices: ['finance', 'payments', 'proposals'],
    payments: ['finance', 'invoices'],
    expenses: ['finance'],
    contacts: ['invoices', 'proposals'],
    deals: ['proposals'],
  },
  screens: screens.map((screen) => ({ roles: TEAM_ROLES, ...screen })),
  menuItems: [
    {
      section: 'work',
      route: 'Finance',
      labelKey: 'finance.title',
      icon: 'receipt-text',
      tone: 'success',
      roles: TEAM_ROLES,
      order: 30,
    },
  ],
  slots: [
    {
      slot: 'contactMenu',
      roles: TEAM_ROLES,
      order: 17,
      getComponent: () => require('../components/finance/FinanceMenuRows').default,
    },
    {
      slot: 'homeKpi',
      roles: TEAM_ROLES,
      order: 30,
      getComponent: () => require('../components/finance/OverdueInvoicesKpi').default,
    },
    {
      slot: 'homeSection',
      roles: TEAM_ROLES,
      order: 60,
      getComponent: () => require('../components/finance/HomeInvoicesSection').default,
    },
    {
      slot: 'dealSection',
      roles: TEAM_ROLES,
      order: 30,
      getComponent: () => require('../components/finance/DealDocumentsSection').default,
    },
  ],
  contactTabs: [
    {
      labelKey: 'finance.tabs.invoices',
      roles: TEAM_ROLES,
      order: 60,
      getComponent: () => require('../components/finance/ContactInvoicesTab').default,
    },
  ],
  timelineRows: Object.fromEntries(
    TIMELINE_EVENTS.map(([type, icon, tone, titleKey]) => [
      type,
      ({ data }, t) => ({
        icon,
        tone,
        title: t(titleKey),
        target: data.invoiceId
          ? { resource: 'invoices', recordId: String(data.invoiceId) }
          : undefined,
        subtitle: joinDetails(
          String(data.number ?? data.title),
          formatMoney(String(data.amount ?? data.total), String(data.currency)),
        ),
      }),
    ]),
  ),
};
