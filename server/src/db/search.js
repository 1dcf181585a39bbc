import { searchWords } from '@proof/domain/text/fold';
import { sql } from 'kysely';

const containing = (word) => `%${word.replace(/[!%_]/g, '!$&')}%`;

/** Narrows a select to the rows whose folded column holds every word of the search. */
export const whereWordsOccur = (select, column, search = '') =>
  searchWords(search).reduce(
    (narrowed, word) => narrowed.where(sql`${sql.ref(column)} like ${containing(word)} escape '!'`),
    select,
  );
