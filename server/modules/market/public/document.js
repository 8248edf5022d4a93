import { writingOf } from '../../../../domain/languages.js';
import { markup } from './html.js';

// The app's colours, in the reader's own font: ours would weigh more than the page.
const BASE_STYLE = markup`
  :root{--primary:#0C3F44;--on:#fff;--tint:#DDEAED;--paper:#fff;--quiet:#F0F0F0;--ink:#1A202C;--dim:#666;--ok:#1B6E45}
  *{box-sizing:border-box;margin:0}
  body{font:16px/1.4 system-ui,sans-serif;background:var(--paper);color:var(--ink);overflow-wrap:anywhere}
  .pill{display:block;padding:14px 24px;border:0;border-radius:99px;background:var(--primary);color:var(--on);
    font:inherit;font-weight:600;text-align:center;text-decoration:none}`;

export const documentOf = ({ language, title, head, style, body }) =>
  markup`<!doctype html>
    <html lang="${language}" dir="${writingOf(language).direction}">
    <head>
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width,initial-scale=1">
      <title>${title}</title>
      <link rel="icon" href="data:,">
      ${head}
      <style>${BASE_STYLE}${style}</style>
    </head>
    <body>${body}</body>
    </html>`.text;
