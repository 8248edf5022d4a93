import QRCode from 'qrcode';
import { documentOf } from './document.js';
import { markup, trusted } from './html.js';

export const POSTER_SCRIPT = "document.querySelector('button').onclick=()=>print()";

// Sized by the page's width, so that it fills A4, A5 or a phone. It uses little ink, and works in black and white.
const STYLE = markup`
  @page{margin:12mm}
  body{max-width:186mm;margin:auto;padding:16px;text-align:center;container-type:inline-size}
  main{padding:7cqw 6cqw;border:1.2cqw solid var(--primary);border-radius:6cqw}
  h1{font-size:9cqw;line-height:1.1;color:var(--primary)}h1.long{font-size:6cqw}
  h2{font-size:6.5cqw;line-height:1.2}
  p{margin-top:2cqw;font-size:3.6cqw;color:var(--dim)}.link{font-size:2.4cqw}
  svg{display:block;width:68cqw;margin:2cqw auto}
  button{width:100%;margin-top:16px;cursor:pointer}
  @media print{body{padding:0}.pill{display:none}}`;

export async function posterPage(stall, { t, language, url }) {
  // The higher correction level survives a creased or splashed sheet.
  const code = await QRCode.toString(url, { type: 'svg', errorCorrectionLevel: 'Q' });
  const body = markup`
    <main>
      <h1 dir="auto" class="${stall.name.length > 36 && 'long'}">${stall.name}</h1>
      <p>${t(`stallCategories.${stall.category}`)}</p>
      <div role="img" aria-label="${t('stallPage.code')}">${trusted(code)}</div>
      <h2>${t('stallPage.scan')}</h2>
      <p>${t('stallPage.scanHow')}</p>
      <p class="link" dir="ltr">${url}</p>
    </main>
    <button class="pill">${t('stallPage.print')}</button>
    <script>${trusted(POSTER_SCRIPT)}</script>`;
  return documentOf({ language, title: stall.name, style: STYLE, body });
}
