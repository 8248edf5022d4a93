export const STALL = { name: 'Mama Njeri Greens', category: 'grocer', lat: -1.2833, lng: 36.8167 };

/** Signs a new seller in, and opens her stall with these products. */
export async function openStall(server, { person, stall: fields, products: listed = [] } = {}) {
  const seller = await server.signIn(person);
  const stall = await seller.post('/stalls', { ...STALL, ...fields });
  const products = [];
  for (const product of listed) products.push(await seller.post(`/stalls/${stall.id}/products`, product));
  return { seller, stall, products };
}
