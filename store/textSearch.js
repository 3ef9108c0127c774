import { queryWords } from '../diary/text.js';

/** A condition on `searchText` that holds where every word of the query occurs, as plain text. @param {string} query */
export function containsWords(query) {
  const words = queryWords(query);
  return { words, matches: words.map(() => 'instr(searchText, ?)').join(' AND ') || 'TRUE' };
}
