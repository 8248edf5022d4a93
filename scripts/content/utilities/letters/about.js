// Each alphabet as `letter:word:picture`. The word starts with the letter or, where few do, holds it. Model-made.
const ALPHABETS = {
  en: `a:ant:ant b:banana:banana c:cat:cat d:dog:dog e:egg:egg f:fish:fish g:goat:goat h:house:house i:ice:ice
    j:juice:beverage-box k:key:key l:lion:lion m:mango:mango n:nose:nose-medium-dark o:onion:onion p:pencil:pencil
    q:queen:princess-dark r:rabbit:rabbit s:sun:sun t:tree:deciduous-tree u:umbrella:umbrella v:van:minibus
    w:water:droplet x:box:package y:yam:roasted-sweet-potato z:zebra:zebra`,
  fr: `a:avion:airplane b:banane:banana c:canard:duck d:dent:tooth e:escargot:snail f:feu:fire g:girafe:giraffe
    h:hibou:owl i:île:desert-island j:jus:beverage-box k:koala:koala l:lion:lion m:mangue:mango
    n:nez:nose-medium-dark o:oignon:onion p:poisson:fish q:coq:rooster r:robe:dress s:soleil:sun t:tomate:tomato
    u:usine:factory v:vélo:bicycle w:wagon:railway-car x:taxi:taxi y:yeux:eyes z:zèbre:zebra`,
  sw: `a:asali:honey-pot b:bata:duck ch:chura:frog d:dawa:pill e:embe:mango f:farasi:horse g:gari:automobile
    h:hema:tent i:inzi:fly j:jua:sun k:kuku:chicken l:limau:lemon m:mbuzi:goat n:nanasi:pineapple o:oga:shower
    p:paka:cat r:redio:radio s:simba:lion t:twiga:giraffe u:ufunguo:key v:viazi:potato w:wali:cooked-rice y:yai:egg
    z:zabibu:grapes`,
  pt: `a:avião:airplane b:banana:banana c:casa:house d:dente:tooth e:elefante:elephant f:fogo:fire g:gato:cat
    h:hospital:hospital i:ilha:desert-island j:jacaré:crocodile k:kiwi:kiwi-fruit l:leão:lion m:manga:mango
    n:nariz:nose-medium-dark o:ovo:egg p:pato:duck q:queijo:cheese-wedge r:rádio:radio s:sol:sun t:tomate:tomato
    u:uva:grapes v:vaca:cow w:kiwi:kiwi-fruit x:peixe:fish y:yoga:person-in-lotus-position-dark z:zebra:zebra`,
  ar: `أ:أسد:lion ب:بطة:duck ت:تفاحة:red-apple ث:ثوم:garlic ج:جمل:camel ح:حصان:horse خ:خبز:bread د:دجاجة:chicken
    ذ:ذرة:ear-of-corn ر:ريشة:feather ز:زرافة:giraffe س:سمكة:fish ش:شمس:sun ص:صندوق:package ض:ضفدع:frog
    ط:طائرة:airplane ظ:ظرف:envelope ع:عنب:grapes غ:غيمة:cloud ف:فيل:elephant ق:قطة:cat ك:كلب:dog ل:ليمون:lemon
    م:موز:banana ن:نار:fire ه:هلال:crescent-moon و:وردة:rose ي:يد:raised-hand-medium-dark`,
};

const entriesOf = (alphabet) =>
  alphabet.split(/\s+/).map((entry) => {
    const [letter, word, image] = entry.split(':');
    return { letter, word, image };
  });

const data = Object.fromEntries(Object.entries(ALPHABETS).map(([language, text]) => [language, entriesOf(text)]));

// prettier-ignore
export default {
  version: '1.0.0',
  icon: 'open-book',
  pictures: ['pencil', 'open-book', 'puzzle-piece', ...Object.values(data).flat().map(({ image }) => image)],
  data,
  title: ['Letters and first words', 'Lettres et premiers mots', 'Herufi na maneno ya kwanza', 'Letras e primeiras palavras', 'الحروف والكلمات الأولى'],
  description: ['Trace the alphabet, then read and spell first words. Ages 4 to 8.', 'Trace l’alphabet, puis lis et écris tes premiers mots. De 4 à 8 ans.', 'Fuatisha alfabeti, kisha soma na uunde maneno. Miaka 4 hadi 8.', 'Desenha o alfabeto, depois lê e escreve palavras. Dos 4 aos 8 anos.', 'تتبّع الحروف، ثم اقرأ كلماتك الأولى وركّبها. من 4 إلى 8 سنوات.'],
  words: {
    learn: ['Learn the letters', 'Apprendre les lettres', 'Jifunze herufi', 'Aprender as letras', 'تعلّم الحروف'],
    first: ['First letter', 'Première lettre', 'Herufi ya kwanza', 'Primeira letra', 'الحرف الأول'],
    read: ['Read', 'Lire', 'Soma', 'Ler', 'اقرأ'],
    spell: ['Build a word', 'Former un mot', 'Unda neno', 'Formar a palavra', 'ركّب الكلمة'],
    trace: ['Trace it with your finger', 'Trace-la avec ton doigt', 'Fuatisha kwa kidole', 'Desenha com o dedo', 'تتبّعه بإصبعك'],
    wipe: ['Wipe', 'Effacer', 'Futa', 'Apagar', 'امسح'],
    whichFirst: ['Which letter comes first?', 'Quelle est la première lettre ?', 'Linaanza na herufi gani?', 'Qual é a primeira letra?', 'بأي حرف تبدأ؟'],
    whichWord: ['Which word is it?', 'Quel est ce mot ?', 'Ni neno gani?', 'Qual é a palavra?', 'ما هذه الكلمة؟'],
    inOrder: ['Touch the letters in order', 'Touche les lettres dans l’ordre', 'Gusa herufi kwa mpangilio', 'Toca nas letras por ordem', 'المس الحروف بالترتيب'],
  },
};
