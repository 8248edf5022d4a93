// The headings that sellers' spreadsheets use, best first (model-made). Case and accents do not matter.
const words = (list) => list.split(', ');

export const CATALOGUE_COLUMNS = {
  title: words(
    'product name, item name, title, product, products, item, items, name, goods, nom du produit, produit, produits, article, articles, désignation, libellé, nom, bidhaa, jina, produto, artigo, nome, المنتج, الصنف, الاسم, ምርት, ስም, description',
  ),
  price: words(
    'selling price, retail price, price, prices, unit price, prix de vente, prix, prix unitaire, pu, tarif, bei, preço, السعر, سعر, ዋጋ, rate, amount, montant, cost',
  ),
  currency: words('currency, devise, monnaie, sarafu, moeda, العملة'),
  unit: words('unit, units, per, sold by, uom, measure, unité, vendu par, mesure, kipimo, unidade, الوحدة, መለኪያ'),
  packSize: words('pack size, size, pack, weight, contenance, format, taille, poids, ukubwa, tamanho, الحجم'),
  stock: words('stock, in stock, quantity, qty, en stock, quantité, qté, idadi, quantidade, الكمية, المخزون, ብዛት'),
  description: words('description, details, notes, détails, maelezo, descrição, الوصف'),
};

/** The names of rows that sum up the others. */
export const TOTAL_WORDS = words(
  'total, totals, grand total, subtotal, sub total, total général, sous total, jumla, المجموع',
);
