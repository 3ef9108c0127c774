import { queries } from './queries';
import { usePaged } from './usePaged';

/** @param {import('../../store/stayQueries.js').StaySearch} search */
export const useStaySearch = (search) => usePaged(queries.useStaySearchInfiniteQuery(search));

/** @param {string} text @param {import('../../store/people.js').PeopleOrder} order */
export const usePeopleSearch = (text, order) => queries.usePeopleTotalsQuery({ text, order });
