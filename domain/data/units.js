// The measures that markets sell by, in sellers' own words (model-made). `kg` and `piece` are ours, and are
// worded in the reader's language.
const words = (list) => list.split(' ');

export const UNITS_BY_LANGUAGE = {
  en: words('bunch heap bag tray litre pack'),
  fr: words('tas botte sac litre sachet plateau'),
  pt: words('monte molho saco litro lata'),
  sw: words('fungu debe gunia lita trei'),
  ar: words('حزمة كيس لتر علبة طبق'),
};

export const UNITS_BY_COUNTRY = {
  CD: words('ekolo sakombi'),
  CI: words('régime boule'),
  CM: words('seau régime'),
  ET: words('እስር መደብ ኩንታል'),
  GH: words('olonka tuber crate bowl'),
  KE: words('gorogoro debe crate'),
  MG: words('kapoaka toko'),
  NG: words('paint mudu derica tuber basket crate'),
  SN: words('pot'),
  TZ: words('sado'),
  UG: words('cluster basin'),
  ZA: words('pocket punnet'),
  ZM: words('meda'),
  ZW: words('bucket bundle'),
};
