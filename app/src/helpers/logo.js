export const LOGO = require('../../public/icon.png');
