import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { DEFAULT_LANGUAGE } from '../../domain/languages.js';

const SCRIPTS = '_expo/static/js/web';

/** Runs in the page. It asks at once for the file that the app would ask for only after it has started. */
function preloadNext(catalogues, fallback) {
  const language = navigator.languages.map((tag) => tag.split('-')[0]).find((code) => catalogues[code]);
  const href = localStorage.getItem('session-token')
    ? document.querySelector('meta[name=shared-chunk]').content
    : catalogues[language ?? fallback];
  document.head.append(Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href }));
}

/** The script that spares a visit a round trip, for the export in `folder`. */
export async function preloadScript(folder) {
  const files = (await readdir(path.join(folder, SCRIPTS))).filter((file) => /^[a-z]{2,3}-words-\w+\.js$/.test(file));
  const catalogues = Object.fromEntries(files.map((file) => [file.split('-')[0], `/app/${SCRIPTS}/${file}`]));
  // Blocked storage throws, which should cost only the head start.
  return `<script>try{(${preloadNext})(${JSON.stringify(catalogues)},'${DEFAULT_LANGUAGE}')}catch{}</script>`;
}
