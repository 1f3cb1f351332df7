import { sortBy, sumBy } from './collections';

/**
 * Splits the integer `amount` in proportion to the positive weights of `items`, by the largest
 * remainder method. The shares are integers that sum to `amount`; a tie goes to the earlier item.
 */
export function apportionAmount<Item>(
  amount: number,
  items: readonly Item[],
  getWeight: (item: Item) => number,
): { item: Item; share: number }[] {
  const totalWeight = sumBy(items, getWeight);
  const quotas = items.map((item, index) => {
    // Amounts are at most 10^7 yen, so the product is an exact integer.
    const product = amount * getWeight(item);
    const remainder = product % totalWeight;
    return { item, index, remainder, share: (product - remainder) / totalWeight };
  });
  const shortfall = amount - sumBy(quotas, (quota) => quota.share);
  // The key orders by descending `remainder`, then by `index`.
  const rankedQuotas = sortBy(quotas, ({ remainder, index }) => index - remainder * items.length);
  return rankedQuotas.map(({ item, share }, rank) => ({
    item,
    share: rank < shortfall ? share + 1 : share,
  }));
}
