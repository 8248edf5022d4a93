// Each entry is in English, French, Swahili, Portuguese and Arabic, in that order. Model-made.
export const WORD_LANGUAGES = ['en', 'fr', 'sw', 'pt', 'ar'];

// prettier-ignore
export const SHARED_WORDS = {
  language: ['Language', 'Langue', 'Lugha', 'Língua', 'اللغة'],
  menu: ['Menu', 'Menu', 'Menyu', 'Menu', 'القائمة'],
  next: ['Next', 'Suivant', 'Endelea', 'Seguinte', 'التالي'],
  again: ['Play again', 'Rejouer', 'Cheza tena', 'Jogar outra vez', 'العب مرة أخرى'],
  wellDone: ['Well done!', 'Bravo !', 'Vizuri sana!', 'Muito bem!', 'أحسنت!'],
  tryAgain: ['Not quite. Try again.', 'Presque ! Essaie encore.', 'Bado. Jaribu tena.', 'Quase. Tenta outra vez.', 'حاول مرة أخرى.'],
  finished: ['You did it!', 'Tu as réussi !', 'Umeweza!', 'Conseguiste!', 'لقد نجحت!'],
  score: ['{right} of {all} right first time', '{right} sur {all} du premier coup', '{right} kati ya {all} kwa jaribio la kwanza', '{right} de {all} à primeira', '{right} من {all} من أول محاولة'],
  stars: ['Stars: {count} of 3', 'Étoiles : {count} sur 3', 'Nyota: {count} kati ya 3', 'Estrelas: {count} de 3', 'النجوم: {count} من 3'],
};
