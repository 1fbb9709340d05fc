export const deliveryCollections = {
  deliveryLists: {
    date: 'day',
    driverId: 'text',
    state: 'text', // planned, inProgress, closed
    startLat: 'real',
    startLng: 'real',
    departAt: 'time',
    returnToStart: 'bool',
    approximate: 'bool',
    seconds: 'int',
    meters: 'int',
    shape: 'text', // the road line, as an encoded polyline
    closedAt: 'time',
    deleted: 'bool',
    timedAt: 'time', // when it was last routed, or its van set out
  },
  // A stop never changes list or driver. Handing it over marks it removed and
  // makes a new one, so its first driver can still report having delivered it.
  stops: {
    listId: 'text',
    driverId: 'text',
    orderId: 'text',
    clientId: 'text',
    date: 'day',
    seq: 'int',
    eta: 'time',
    warning: 'text', // noLocation, offMap, late
    loadedLines: 'json', // [{productId, qty}], as ordered when the van left
    result: 'text', // pending, done, failed, removed
    arrivedAt: 'time',
    failReason: 'text',
    saleDocId: 'text',
    driveSeconds: 'int', // from the stop before it, as routed
  },
};
