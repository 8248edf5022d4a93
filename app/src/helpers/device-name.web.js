// In order, since most browsers also claim to be the ones after them.
const BROWSERS = { Opera: /OP(R|T)\/|Opera/, Edge: /Edg/, Samsung: /SamsungB/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ }; // prettier-ignore
const SYSTEMS = { Android: /Android/, iPhone: /iPhone/, iPad: /iPad/, Windows: /Windows/, Mac: /Mac OS/, Linux: /Linux/ }; // prettier-ignore

const firstMatch = (patterns) => Object.keys(patterns).find((name) => patterns[name].test(navigator.userAgent));

/** "Chrome · Android" */
export const deviceName = () => [BROWSERS, SYSTEMS].map(firstMatch).filter(Boolean).join(' · ');
