import { expressionBuilder } from 'kysely';

const eb = expressionBuilder();

/** `in`, which also takes an empty list. */
export const oneOf = (column, values) => (values.length > 0 ? eb(column, 'in', values) : eb.or([]));

/** Whether a text column that lists ids holds any of these. */
export const listsAny = (column, ids) => eb.or(ids.map((id) => eb(column, 'like', `%${id}%`)));
