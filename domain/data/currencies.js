// How each currency is shown, and how people type it (model-made). The ISO code and the symbols always count as
// spellings. Case, dots, spaces and accents do not matter.
const before = (symbol, spellings = '', arabicSymbol) => ({ symbol, leads: true, spellings, arabicSymbol });
const after = (symbol, spellings = '', arabicSymbol) => ({ symbol, leads: false, spellings, arabicSymbol });

const SHILLING = 'sh shs shilling shillings shilingi /= /- =';
const FRANC = 'f fr frs franc francs';
const CFA = `${FRANC} cfa frcfa frscfa francscfa francos`;
const DINAR = 'dinar dinars دينار دنانير';
const POUND = 'pound pounds جنيه جنيها جنية ج';
const RUPEE = 'r re ₨ rupee rupees roupie roupies';

export const CURRENCIES = {
  AOA: after('Kz', 'kzs akz kwanza kwanzas'),
  BIF: after('FBu', `${FRANC} amafaranga`),
  BWP: before('P', 'pula'),
  CDF: after('FC', `${FRANC} francscongolais`),
  CVE: after('Esc', '$ ecv escudo escudos'),
  DJF: after('Fdj', FRANC),
  DZD: after('DA', DINAR, 'د.ج'),
  EGP: before('E£', `${POUND} le £ £e`, 'ج.م'),
  ERN: before('Nfk', 'nkf nakfa ናቕፋ'),
  ETB: before('Br', 'birr ብር qarshii'),
  GHS: before('GH₵', '₵ ¢ gh¢ ghc gh c cedi cedis ghanacedis'),
  GMD: before('D', 'dalasi dalasis'),
  GNF: after('FG', `${FRANC} gf`),
  KES: before('KSh', `${SHILLING} kshs ks bob`),
  KMF: after('FC', `${FRANC} cf`),
  LRD: before('L$', 'ld ld$'),
  LSL: before('M', 'r l loti maloti'),
  LYD: after('LD', `${DINAR} dl`, 'د.ل'),
  MAD: after('DH', 'dhs dirham dirhams درهم دراهم', 'د.م'),
  MGA: after('Ar', 'ariary'),
  MRU: after('UM', 'ouguiya ouguiyas أوقية', 'أ.م'),
  MUR: before('Rs', RUPEE),
  MWK: before('MK', 'k kwacha'),
  MZN: after('MT', 'mts mtn metical meticais'),
  NAD: before('N$', '$ r'),
  NGN: before('₦', 'n # naira'),
  RWF: after('FRw', `${FRANC} rf amafaranga`),
  SCR: before('SR', `${RUPEE} rs`),
  SDG: after('SDG', POUND, 'ج.س'),
  SLE: before('Le', 'nle leone leones'),
  SOS: before('Sh.So.', `${SHILLING} sosh shilin`),
  SSP: before('SSP', `${POUND} £`),
  STN: after('Db', 'dbs dobra dobras'),
  SZL: before('E', 'r lilangeni emalangeni'),
  TND: after('DT', `${DINAR} d`, 'د.ت'),
  TZS: before('TSh', `${SHILLING} tshs`),
  UGX: before('USh', `${SHILLING} ushs ugsh ugshs`),
  XAF: after('FCFA', CFA),
  XOF: after('FCFA', CFA),
  ZAR: before('R', 'rand rands'),
  ZMW: before('K', 'zk kwacha'),
  ZWG: before('ZiG', 'zg'),
};

/** Money from outside Africa that turns up in price lists. */
export const FOREIGN_SPELLINGS = '$ us$ usd dollar dollars € eur euro euros £ gbp دولار يورو'.split(' ');

/** Words that follow or lead an amount, by the power of ten that they stand for. */
export const MULTIPLIERS = {
  3: 'k thousand mil mille elfu ألف آلاف ሺ ሺህ'.split(' '),
  5: ['laki'],
  6: 'm million millions milioni milhão milhões مليون'.split(' '),
};
