import { adjustStock } from './adjustments.js';
import { adjustBalance } from './balanceAdjustments.js';
import { correctDocument } from './correctDocument.js';
import { countStock } from './counts.js';
import { discardDraft, saveDraft } from './drafts.js';
import { openBalances, openStock } from './opening.js';
import { recordPayment, reversePayment } from './payments.js';
import { postPurchase } from './purchases.js';
import { postReturn } from './returns.js';
import { postSale } from './sales.js';
import { voidDocument } from './voids.js';

export const actions = [
  postSale,
  postPurchase,
  postReturn,
  saveDraft,
  discardDraft,
  voidDocument,
  correctDocument,
  recordPayment,
  reversePayment,
  adjustBalance,
  adjustStock,
  countStock,
  openStock,
  openBalances,
];
