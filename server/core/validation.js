import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { Refusal } from './refusal.js';

const createAjv = (options) =>
  addFormats(new Ajv({ removeAdditional: true, useDefaults: true, allowUnionTypes: true, ...options }));

// JSON has types of its own: coercing it would turn `stock: null` into 0.
const forJson = createAjv();
const forUrls = createAjv({ coerceTypes: 'array' });

export const compileForJson = (schema) => forJson.compile(schema);
export const compileForUrl = (schema) => forUrls.compile(schema);

const CODES = {
  required: 'field_missing',
  maxLength: 'field_too_long',
  maxItems: 'field_too_full',
  minimum: 'field_too_small',
  maximum: 'field_too_big',
};

export function validationRefusal([{ keyword, instancePath, params }]) {
  const field = [...instancePath.split('/'), params.missingProperty].filter(Boolean).join('.') || 'body';
  const code = CODES[keyword] ?? 'field_invalid';
  return new Refusal(400, code, { field, limit: params.limit }, { [field]: code });
}
