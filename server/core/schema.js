import { CORE_LIMITS } from '../../domain/limits/core.js';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const STORABLE = '^[^\\0\\p{Cs}]*$';
const STORABLE_AND_NOT_BLANK = '^\\s*[^\\s\\0\\p{Cs}][^\\0\\p{Cs}]*$';

export const id = { type: 'string', pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' };
export const boolean = { type: 'boolean' };
export const dateTime = { type: 'string', format: 'date-time' };
export const plainDate = { type: 'string', format: 'date' };
export const latitude = { type: 'number', minimum: -90, maximum: 90 };
export const longitude = { type: 'number', minimum: -180, maximum: 180 };

export const text = (maxLength) => ({ type: 'string', maxLength, pattern: STORABLE });
export const filledText = (maxLength) => ({ type: 'string', maxLength, pattern: STORABLE_AND_NOT_BLANK });
export const integer = (minimum, maximum) => ({ type: 'integer', minimum, maximum });
export const oneOf = (values) => ({ type: 'string', enum: [...values] });
export const listOf = (items, maxItems, minItems = 0) => ({ type: 'array', items, minItems, maxItems });

export const mediaUrl = text(200);

export const nullable = (schema) => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** Fields that are not named here are dropped, from a request and from a response alike. */
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

// For responses, whose values are ours and need no bounds.
export const string = { type: 'string' };
export const number = { type: 'number' };
export const anyObject = { type: 'object', additionalProperties: true };
export const array = (items) => ({ type: 'array', items });
export const record = (properties) => object({}, properties);
export const pageOf = (item) => record({ items: array(item), next: nullable(string) });
export const nothing = record({});

export const paging = {
  cursor: text(400),
  limit: { ...integer(1, CORE_LIMITS.maxPageSize), default: CORE_LIMITS.pageSize },
};

/** The options of a route. `access` is explained at `checkAccess`. */
export const route = ({ summary, access = 'user', params, query, body, result = nothing, ...options }) => ({
  ...options,
  config: { access },
  schema: {
    summary,
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(result && { response: { 200: result } }),
    ...(access === 'public' && { security: [] }),
  },
});
