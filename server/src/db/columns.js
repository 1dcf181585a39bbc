// Column modifiers that the migrations share.
export const key = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const zeroAtFirst = (column) => column.notNull().defaultTo(0);
export const belongsTo = (table) => (column) => column.notNull().references(`${table}.id`);
