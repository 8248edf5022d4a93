const THINGS = [
  'mango',
  'banana',
  'chicken',
  'goat',
  'tropical-fish',
  'soccer-ball',
  'pineapple',
  'elephant',
  'tomato',
];

// prettier-ignore
export default {
  version: '1.0.0',
  icon: 'abacus',
  pictures: [...THINGS, 'balance-scale', 'basket', 'monkey', 'bug', 'egg'],
  data: THINGS,
  title: ['Counting and sums', 'Compter et calculer', 'Kuhesabu na hesabu', 'Contar e fazer contas', 'العدّ والحساب'],
  description: ['Six picture games, from counting to times tables. Ages 4 to 9.', 'Six jeux en images, du comptage aux tables. De 4 à 9 ans.', 'Michezo sita ya picha, kuanzia kuhesabu hadi kuzidisha. Miaka 4 hadi 9.', 'Seis jogos com imagens, da contagem à tabuada. Dos 4 aos 9 anos.', 'ست ألعاب مصوّرة، من العدّ إلى الضرب. من 4 إلى 9 سنوات.'],
  words: {
    count: ['Count', 'Compter', 'Hesabu', 'Contar', 'عُدّ'],
    compare: ['Biggest', 'Le plus grand', 'Kubwa zaidi', 'O maior', 'الأكبر'],
    add: ['Add', 'Ajouter', 'Jumlisha', 'Somar', 'اجمع'],
    subtract: ['Take away', 'Enlever', 'Toa', 'Tirar', 'اطرح'],
    sequence: ['What’s missing?', 'Que manque-t-il ?', 'Ipi inakosekana?', 'O que falta?', 'ما الناقص؟'],
    multiply: ['Times', 'Multiplier', 'Zidisha', 'Multiplicar', 'اضرب'],
    howMany: ['How many? Touch each one.', 'Combien ? Touche-les un par un.', 'Ni ngapi? Gusa moja moja.', 'Quantos são? Toca em cada um.', 'كم عددها؟ المس كل واحدة.'],
    whichBiggest: ['Which number is biggest?', 'Quel est le plus grand nombre ?', 'Namba ipi ni kubwa zaidi?', 'Qual é o número maior?', 'أي عدد هو الأكبر؟'],
    altogether: ['How many altogether?', 'Combien en tout ?', 'Jumla ni ngapi?', 'Quantos ao todo?', 'كم المجموع؟'],
    left: ['How many are left?', 'Combien en reste-t-il ?', 'Zimebaki ngapi?', 'Quantos sobram?', 'كم بقي؟'],
    countMe: ['Count this one', 'Compter celui-ci', 'Hesabu hii', 'Contar este', 'عُدّ هذه'],
  },
};
