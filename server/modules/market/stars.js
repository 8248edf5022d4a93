const addStars = (ctx, table, id, stars) =>
  ctx.db
    .updateTable(table)
    .set((eb) => ({ ratingSum: eb('ratingSum', '+', stars), ratingCount: eb('ratingCount', '+', 1) }))
    .where('id', '=', id)
    .execute();

/** Counts one order's stars: the stall's, and those of any of its products, `[{ productId, stars }]`. */
export async function addStallRating(ctx, stallId, stars, products = []) {
  // In id order, as sales lock them.
  for (const product of products.toSorted((a, b) => a.productId.localeCompare(b.productId))) {
    await addStars(ctx, 'products', product.productId, product.stars);
  }
  await addStars(ctx, 'stalls', stallId, stars);
}
