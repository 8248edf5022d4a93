import { strToU8 } from 'fflate';
import { UTILITY_LIMITS } from '../limits/utilities.js';
import { dataUrlOf, SCRIPT, textOf } from './package.js';

const STYLES = 'style.css';

// No content security policy covers WebRTC. It goes in the same script as the utility's own code, and the policy
// allows no other, so a frame that the utility makes cannot bring it back.
const BRIDGE = `delete this.RTCPeerConnection; delete this.webkitRTCPeerConnection;
{
  const { files, progress, ...about } = JSON.parse(document.documentElement.dataset.utility);
  const bytesOf = (path) => Uint8Array.from(atob(files[path].split(',')[1]), (letter) => letter.charCodeAt(0));
  this.utility = {
    ...about,
    progress: JSON.parse(progress),
    url: (path) => files[path],
    text: (path) => new TextDecoder().decode(bytesOf(path)),
    save(value) {
      const text = JSON.stringify(value);
      if (text.length > ${UTILITY_LIMITS.progressLength}) throw new RangeError('The progress is too large to save');
      parent.postMessage(text, '*');
    },
  };
}
`;

const policyOf = (scriptHash) =>
  `default-src 'none'; script-src 'sha256-${scriptHash}'; style-src 'unsafe-inline'; ` +
  `img-src data:; media-src data:; font-src data:; form-action 'none'; base-uri 'none'`;

export const asAttribute = (text) => `"${text.replace(/&/g, '&amp;').replace(/"/g, '&quot;')}"`;

// Line ends are changed as the browser would change them, or the script would not match its hash.
const asElementText = (bytes = new Uint8Array()) =>
  textOf(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/<(?=\/script|\/style|!--)/gi, '<\\');

const hexToBase64 = (hex) => btoa(hex.replace(/../g, (pair) => String.fromCharCode(parseInt(pair, 16))));

/** One self-contained page for a sandboxed frame. `about` and the saved `progress` reach the script as `utility`. */
export async function composePage(files, { progress = 'null', ...about }, sha256) {
  const script = BRIDGE + asElementText(files.get(SCRIPT));
  const assets = [...files].filter(([path]) => path !== SCRIPT && path !== STYLES);
  const urls = Object.fromEntries(assets.map(([path, bytes]) => [path, dataUrlOf(path, bytes)]));
  return `<!doctype html>
<html data-utility=${asAttribute(JSON.stringify({ ...about, progress, files: urls }))}><head>
<meta http-equiv="Content-Security-Policy" content="${policyOf(hexToBase64(await sha256(strToU8(script))))}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<style>${asElementText(files.get(STYLES))}</style>
</head><body><script>${script}</script></body></html>`;
}

/** Whether a message from the frame is progress that may be kept: JSON, within the limit. */
export function isProgress(message) {
  if (typeof message !== 'string' || message.length > UTILITY_LIMITS.progressLength) return false;
  try {
    JSON.parse(message);
    return true;
  } catch {
    return false;
  }
}
