/** The side of a client's account that each kind of document goes to. */
export const DIRECTION_OF = {
  sale: 'receivable',
  saleReturn: 'receivable',
  purchase: 'payable',
  purchaseReturn: 'payable',
};

export const RETURN_OF = { sale: 'saleReturn', purchase: 'purchaseReturn' };

export const isReturn = kind => Object.values(RETURN_OF).includes(kind);
