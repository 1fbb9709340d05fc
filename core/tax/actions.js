import { cancelTaxInvoice } from './cancel.js';
import { markTaxInvoicesFiled, markTaxInvoiceUnfiled } from './filing.js';
import { issueTaxInvoice, issueTaxInvoices } from './issue.js';

export const actions = [
  issueTaxInvoice,
  issueTaxInvoices,
  cancelTaxInvoice,
  markTaxInvoicesFiled,
  markTaxInvoiceUnfiled,
];
