import { object, string } from 'yup';

/** A form in which each of these fields must be filled. Their lengths are held by the inputs. */
export const allFilled = (names) =>
  object(Object.fromEntries(names.map((name) => [name, string().trim().required('communities.needed')])));
