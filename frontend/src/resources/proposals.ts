import type { Proposal, ProposalRequest, ProposalsListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { computeTotals } from '../utils/documentTotals';
import { includesText, joinDetails } from '../utils/text';
import { DOCUMENT_DEFAULTS } from './invoices';

export const proposalsResource: Resource<Proposal, ProposalsListApiArg, ProposalRequest> = {
  name: 'proposals',
  defaults: {
    ...DOCUMENT_DEFAULTS,
    contactId: '',
    title: '',
    body: '',
    validUntil: null,
    respondedAt: null,
    signedName: '',
    declineReason: '',
    dealStatus: null,
    invoiceId: null,
    invoiceNumber: null,
  },
  getLabel: (proposal) => proposal.title,
  deriveValues: ({ lines, currency }) => computeTotals(lines, currency),
  filters: {
    search: ({ title, contactName, contactCompany }, search) =>
      includesText(joinDetails(title, contactName, contactCompany), search),
  },
  orderings: TIMESTAMP_ORDERINGS,
  defaultOrdering: '-createdAt',
  formRoute: 'ProposalForm',
  fieldLabelsKey: 'finance.fields',
};
