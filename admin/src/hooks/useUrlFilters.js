import { useSearchParams } from 'react-router-dom';

const withoutBlanks = (entries) => Object.fromEntries(entries.filter(([, value]) => value));

/** A page's filters, held in its URL. Changing one drops the cursors, and so starts at page one. */
export function useUrlFilters(names) {
  const [searchParams, setSearchParams] = useSearchParams();
  const read = (params) => withoutBlanks(names.map((name) => [name, params.get(name)]));
  const write = (values) =>
    setSearchParams(withoutBlanks(Object.entries(values)), { replace: true, flushSync: true });

  return {
    values: read(searchParams),
    set: (changes) => write({ ...read(searchParams), ...changes }),
    clear: () => write({}),
  };
}
