import { string } from 'yup';

/** A yup rule from a parser in domain/. `parse(text, values)` gives `{error, params?}` to refuse. */
export const parsedBy = (parse) =>
  string().test((text, { parent, createError }) => {
    const { error, params } = parse(text ?? '', parent);
    return !error || createError({ message: { error, params } });
  });
