import { clientPriceId, priceFor } from '../catalog/prices.js';

/**
 * A driver's document stands as it was printed. If a price or tax type on it is
 * not the office's, the office is told.
 */
export async function flagDriverPrices({ store, user, flag }, document) {
  if (user.role !== 'driver') {
    return;
  }
  const { id, clientId, lines, parties } = document;
  const priceIdOf = line => clientPriceId(clientId, line.productId);
  const prices = await store.getMany('clientPrices', lines.map(priceIdOf));
  const products = await store.getMany(
    'products',
    lines.map(line => line.productId),
  );
  const officePriceOf = line =>
    priceFor(prices.get(priceIdOf(line)), products.get(line.productId))
      .unitPrice;

  const flagFirst = (code, differs) => {
    const line = lines.find(differs);
    if (line) {
      const details = {
        client: parties.client.name,
        name: line.name,
        price: line.unitPrice,
        officePrice: officePriceOf(line),
      };
      flag(code, { collection: 'documents', id, details });
    }
  };
  flagFirst(
    'documents.priceDiffers',
    line => line.unitPrice !== officePriceOf(line),
  );
  flagFirst(
    'documents.taxTypeDiffers',
    line => line.taxType !== products.get(line.productId).taxType,
  );
}
