import classNames from 'classnames';
import { ChevronLeft, ChevronRight, SearchX } from 'lucide-react';
import { useRef } from 'react';
import { t } from '../../services/i18n.js';
import { Blank } from './Blank.jsx';
import { Button } from './Button.jsx';
import { Loaded } from './Loaded.jsx';

const NO_MATCH = {
  icon: SearchX,
  title: t('table.noMatch.title'),
  hint: t('table.noMatch.hint'),
};

// On a phone a row becomes a card of two columns, and each cell gets its header above it.
const ROW_AS_CARD =
  'max-md:relative max-md:grid max-md:grid-flow-dense max-md:grid-cols-2 max-md:gap-3 max-md:p-4';
const HEADER_ABOVE =
  'before:mb-0.5 before:text-xs before:text-text-muted max-md:before:block max-md:before:content-[attr(data-header)]';

const cellClass = ({ alignEnd, wideOnly, isLong, isActions }) =>
  classNames('md:px-2 md:py-3 md:first:pl-4 md:last:pr-4 xl:px-4', {
    'tabular-nums md:text-right': alignEnd,
    'md:max-xl:hidden': wideOnly,
    'col-span-2': isLong,
    'top-1 right-1 col-start-2 place-self-end max-md:has-aria-[haspopup]:absolute md:w-0':
      isActions,
  });

/** An empty cell is a dash in a table, and is left out of a phone's card. */
function Cell({ column, row }) {
  const content = column.cell(row) ?? null;

  return (
    <td
      data-header={column.header}
      className={classNames(
        cellClass(column),
        !column.isActions && HEADER_ABOVE,
        content === null && 'max-md:hidden',
      )}
    >
      {content ?? <span className="text-text-muted">–</span>}
    </td>
  );
}

// Not on a control of the row's own, and not the end of selecting its text.
const isPlainClick = ({ target }) =>
  !target.closest('a, button, [role=menu]') && window.getSelection().isCollapsed;

/**
 * The admin's one table. `list` comes from `usePagedList`. A column is `{ header, cell }`, and may
 * be `alignEnd`, `wideOnly` (left out on a tablet), `isLong` (full width on a phone) or `isActions`.
 * `onOpen` makes a whole row a shortcut for the mouse; the keyboard has the row's own link or menu.
 */
export function Table({ label, list, columns, rowKey = (row) => row.id, blank, filters, onOpen }) {
  const { query, rows, toPrevious, toNext } = list;
  const top = useRef(null);
  const isFiltered = Object.keys(filters?.values ?? {}).length > 0;

  function turn(toPage) {
    toPage();
    top.current?.scrollIntoView({ block: 'start' });
  }

  const table = () => (
    <div ref={top} className="relative overflow-x-auto max-md:border-t">
      <table aria-label={label} aria-busy={query.isPlaceholderData} className="w-full text-sm">
        <thead className="border-y bg-background text-left text-xs text-text-muted max-md:hidden">
          <tr>
            {columns.map((column) => (
              <th key={column.header} scope="col" className={cellClass(column)}>
                <span className={column.isActions ? 'sr-only' : 'font-semibold'}>
                  {column.header}
                </span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody className={classNames('divide-y', { 'animate-pulse': query.isPlaceholderData })}>
          {rows.map((row) => (
            <tr
              key={rowKey(row)}
              className={classNames(ROW_AS_CARD, { 'cursor-pointer hover:bg-background': onOpen })}
              onClick={(event) => isPlainClick(event) && onOpen?.(row)}
            >
              {columns.map((column) => (
                <Cell key={column.header} column={column} row={row} />
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );

  return (
    <>
      <Loaded query={query}>
        {() => (rows.length > 0 ? table() : <Blank {...(isFiltered ? NO_MATCH : blank)} />)}
      </Loaded>
      {(toPrevious || toNext) && (
        <nav
          aria-label={t('table.pagesOf', { list: label })}
          className="flex justify-end gap-2 border-t px-4 py-3"
        >
          <Button small icon={ChevronLeft} disabled={!toPrevious} onClick={() => turn(toPrevious)}>
            {t('table.previous')}
          </Button>
          <Button small disabled={!toNext} onClick={() => turn(toNext)}>
            {t('table.next')} <ChevronRight size={16} />
          </Button>
        </nav>
      )}
    </>
  );
}
