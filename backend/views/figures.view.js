import { may } from '@tyari/common/access.js';

const withoutMoney = ({ takings, charges, lostFares, ...counts }) => counts;

/** A day's figures, with their money only for those who may read the books. */
export const dayFiguresView = (figures, user) =>
  may(user, 'books')
    ? figures
    : { ...figures, totals: withoutMoney(figures.totals), hours: figures.hours.map(withoutMoney) };
