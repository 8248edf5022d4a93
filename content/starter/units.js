/** Measures with a word in each of `NAME_LANGUAGES`. A list's other units are local words, kept as written. */
export const UNITS = {
  bunch: ['bunch', 'botte', 'fungu', 'molho', 'حزمة'],
  heap: ['heap', 'tas', 'fungu', 'monte', 'كومة'],
  hand: ['hand', 'main', 'kichane', 'penca', 'كف'],
  cluster: ['bunch', 'régime', 'mkungu', 'cacho', 'سباطة'],
  tuber: ['tuber', 'tubercule', 'kiazi', 'tubérculo', 'درنة'],
  cup: ['cup', 'pot', 'kikombe', 'caneca', 'كوب'],
  litre: ['litre', 'litre', 'lita', 'litro', 'لتر'],
  bottle: ['bottle', 'bouteille', 'chupa', 'garrafa', 'زجاجة'],
  packet: ['packet', 'sachet', 'pakiti', 'pacote', 'كيس'],
  tray: ['tray', 'plateau', 'trei', 'cartão', 'طبق'],
  bag: ['bag', 'sac', 'mfuko', 'saco', 'شوال'],
};
