import {useSearchParams} from 'react-router';

/** A page's filters and position, kept in the URL. */
export function useFilters() {
  const [params, setParams] = useSearchParams();
  // Every passed cursor stays in the URL, because the API pages only forwards.
  const cursors = params.getAll('cursor');

  function setCursors(nextCursors: string[]) {
    const nextParams = new URLSearchParams(params);
    nextParams.delete('cursor');
    nextCursors.forEach(cursor => nextParams.append('cursor', cursor));
    setParams(nextParams);
  }

  function setFilter(name: string, value: string) {
    const nextParams = new URLSearchParams(params);
    nextParams.delete('cursor');
    nextParams.delete(name);
    if (value) {
      nextParams.set(name, value);
    }
    setParams(nextParams, {replace: true});
  }

  /** Returns the filter's value if it is a key of `options`. */
  function getOption<Value extends string>(
    name: string,
    options: Record<Value, unknown>,
  ) {
    const value = params.get(name) ?? '';
    return Object.hasOwn(options, value) ? (value as Value) : undefined;
  }

  return {
    cursors,
    cursor: cursors.at(-1),
    hasFilters: params.size > 0,
    getText: (name: string) => params.get(name) ?? '',
    getOption,
    setFilter,
    setCursors,
    clearFilters: () => setParams({}),
  };
}
