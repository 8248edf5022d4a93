// Built by scripts/build-languages.js. Do not edit.
import 'moment/locale/fr';
import 'moment/locale/sw';
import 'moment/locale/pt';
import 'moment/locale/ar';
