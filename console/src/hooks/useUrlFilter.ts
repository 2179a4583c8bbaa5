import { useSearchParams } from 'react-router-dom';

import { DEFAULT_CURSOR_PARAMETER } from './usePagedList';

type UrlFilter<Value> = [value: Value | undefined, setValue: (value: Value | undefined) => void];

/** A filter kept in the URL parameter `name`. Changing it returns the list to its first page. */
export function useUrlFilter(name: string): UrlFilter<string> {
  const [searchParams, setSearchParams] = useSearchParams();

  function setValue(value: string | undefined): void {
    const newParams = new URLSearchParams(searchParams);
    newParams.delete(DEFAULT_CURSOR_PARAMETER);
    if (value) newParams.set(name, value);
    else newParams.delete(name);
    setSearchParams(newParams, { preventScrollReset: true });
  }

  return [searchParams.get(name)?.trim() || undefined, setValue];
}

/** Like `useUrlFilter`, but a value outside `options` counts as absent. */
export function useUrlOption<Option extends string>(
  name: string,
  options: readonly Option[],
): UrlFilter<Option> {
  const [value, setValue] = useUrlFilter(name);
  return [options.find((option) => option === value), setValue];
}
