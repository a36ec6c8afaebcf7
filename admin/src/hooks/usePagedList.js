import { keepPreviousData } from '@tanstack/react-query';
import { useLocation, useSearchParams } from 'react-router-dom';
import { useServerData } from './useServerData.js';

/**
 * One page of the list that a reply holds under `name`. The page's cursor is in the URL. The
 * server only pages forward, so the cursors that led here are kept in the history entry.
 */
export function usePagedList(path, name, params, options) {
  const [searchParams, setSearchParams] = useSearchParams();
  const { state } = useLocation();
  const cursorParam = `${name}After`;
  const cursor = searchParams.get(cursorParam) ?? undefined;
  const earlierCursors = state?.[name] ?? [];

  const query = useServerData(
    path,
    { ...params, cursor },
    { placeholderData: keepPreviousData, ...options },
  );
  const nextCursor = query.data?.nextCursor;

  function turnTo(target, trail) {
    if (query.isPlaceholderData) return;
    const next = new URLSearchParams(searchParams);
    if (target) next.set(cursorParam, target);
    else next.delete(cursorParam);
    setSearchParams(next, { state: { ...state, [name]: trail } });
  }

  return {
    query,
    rows: query.data?.[name],
    toPrevious: cursor && (() => turnTo(earlierCursors.at(-1), earlierCursors.slice(0, -1))),
    toNext: nextCursor && (() => turnTo(nextCursor, [...earlierCursors, cursor])),
  };
}
