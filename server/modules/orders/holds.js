import { releaseStock, holdStock } from '../market/stock.js';

/** Takes the stock for every line, or refuses. Gives the items with what each now holds. */
export async function holdItems(ctx, items) {
  const taken = await holdStock(
    ctx,
    items.filter(({ qty }) => qty > 0),
  );
  return items.map((item) => ({ ...item, heldQty: taken.find((line) => line.productId === item.productId)?.qty ?? 0 }));
}

/** Gives back what each line holds beyond `keptOf(item)`, which by default is all of it. */
export async function releaseItems(ctx, items, keptOf = () => 0) {
  const kept = items.map((item) => ({ ...item, heldQty: Math.min(item.heldQty, keptOf(item)) }));
  const freed = items.map(({ productId, heldQty }, index) => ({ productId, qty: heldQty - kept[index].heldQty }));
  await releaseStock(
    ctx,
    freed.filter(({ qty }) => qty > 0),
  );
  return kept;
}
