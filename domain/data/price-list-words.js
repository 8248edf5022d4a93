// The words of sellers' price lists, by language (model-made). Every language is tried on every list, since sellers
// mix them. Entries are split at commas; case and accents do not matter.
//
// kg, piece: our two units. per: leads a unit. perPrefix: the same, written as part of the unit's word.
// lot: stands between a count and its price. size: follows the number of a pack size. filler: may follow a price.
// opening: starts a line that is not a product. notice: marks such a line wherever it stands.
// label: is no product when it is the whole name. from: leads the bottom of a range. gone: says that it is sold out.
export const PRICE_LIST_WORDS = {
  en: {
    kg: 'kg, kgs, kilo, kilos, kilogram, kilograms',
    piece: 'each, ea, piece, pc, pce, one, apiece',
    per: 'per, a, an, for, for a, for one, by the',
    lot: 'for, at',
    size: 'g, gm, gms, gr, gram, grams, l, lt, ltr, ltrs, litres, liter, liters, ml, cl, m, cm, mm, lb, lbs, oz, inch, yards, pcs, pieces, pk, dozen, x, %',
    filler: 'only, net, today',
    label: 'total, price, balance, monday, tuesday, wednesday, thursday, friday, saturday, sunday',
    from: 'from, about, up to',
    gone: 'sold out, out of stock, finished, not available',
    opening:
      'call, text, sms, tel, phone, contact, contacts, open, opening, closed, closing, we, delivery, transport, minimum, good morning, good afternoon, good evening, hello, hi, welcome, happy, thank, thanks, date, location, shop no, stall no, order, orders',
    notice:
      'price list, pricelist, prices, whatsapp, till, paybill, pay bill, mpesa, m pesa, momo, mobile money, airtel money, opay, account, acc no, acct, subtotal, grand total, discount',
  },
  fr: {
    kg: 'kilogramme',
    piece: 'pièce, unité, chacun, chacune',
    per: 'le, la, les, l, par, au, pour',
    lot: 'pour, à',
    size: 'grammes, pièces, mètres',
    filler: 'seulement',
    label: 'prix, lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche',
    from: 'à partir de, environ',
    gone: 'épuisé, épuisée, épuisés, rupture',
    opening:
      'bonjour, bonsoir, salut, merci, bienvenue, appelez, appel, téléphone, ouvert, fermé, livraison, commande, commandes, nous, adresse, prix du, tarif, tarifs',
    notice: 'liste des prix, orange money, wave, moov money, compte, remise',
  },
  sw: {
    piece: 'moja, kimoja, kila moja',
    per: 'kwa, kila',
    lot: 'kwa',
    filler: 'tu, pekee',
    label: 'bei',
    from: 'kuanzia',
    gone: 'imeisha, zimeisha, hakuna',
    opening: 'habari, karibu, karibuni, asante, asanteni, piga, simu, tupigie, tunafungua, usafiri, jumla, tarehe',
    notice: 'bei za, orodha, lipa, namba, akaunti',
  },
  pt: {
    kg: 'quilo, quilos',
    piece: 'cada, cada um, cada uma, unidade, un',
    per: 'o, a, por, cada',
    lot: 'por, a',
    size: 'litros, gramas, unidades',
    filler: 'apenas',
    label: 'preço',
    from: 'desde',
    gone: 'esgotado, esgotada',
    opening:
      'bom dia, boa tarde, boa noite, olá, obrigado, obrigada, ligue, contacto, telefone, aberto, entrega, entregas',
    notice: 'preços, iban, multicaixa, conta',
  },
  ar: {
    kg: 'كيلو, كجم, كغ, كلغ, كيلوغرام',
    piece: 'حبة, قطعة, واحدة',
    per: 'لكل, كل',
    perPrefix: 'لل, ال',
    lot: 'ب',
    size: 'جرام, غرام, جم, مل',
    filler: 'فقط',
    label: 'السعر, الإجمالي',
    from: 'يبدأ من',
    gone: 'نفد, غير متوفر',
    opening: 'صباح, مساء, السلام, مرحبا, شكرا, للطلب, للتواصل, اتصل, هاتف, تليفون, توصيل, التوصيل',
    notice: 'أسعار, الأسعار, واتساب, فودافون كاش',
  },
  am: {
    kg: 'ኪሎ, ኪግ',
    piece: 'ፍሬ, አንዱ',
    perPrefix: 'በ',
    size: 'ሊትር, ግራም',
    opening: 'ሰላም, ስልክ, ይደውሉ',
    notice: 'የዛሬ ዋጋ, ቴሌብር',
  },
};

/** Multipliers that are written before the amount. The others follow it: `mil 500` is the price of millet. */
export const LEADING_MULTIPLIERS = ['elfu', 'laki', 'milioni'];
