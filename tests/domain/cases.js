import { readFileSync } from 'node:fs';

export const readCases = (name) => JSON.parse(readFileSync(new URL(`../cases/${name}.json`, import.meta.url), 'utf8'));

/** Fails when a refusal's code has no wording, or its wording wants a parameter that the refusal lacks. */
export const wordingOf = ({ error, params = {} }) => {
  const { errors } = JSON.parse(readFileSync(new URL('../../locales/en/formats.json', import.meta.url), 'utf8'));
  return errors[error].replace(/{{(\w+)}}/g, (_, name) => params[name].toString());
};
