import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { QueryRow } from '../../database/query/queryRow';
import {
  listPropertyUnits,
  suggestPropertyNames,
  suggestPropertyValues,
} from '../../database/query/suggestionDao';
import { useServices } from '../../services/servicesContext';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

interface Suggestions {
  names: string[];
  values: string[];
  units: string[];
}

/** A row works without suggestions, so a failed read gives none. Run reports a database failure. */
function useTextList(key: string[], readTexts: () => Promise<string[]>): string[] {
  return (
    useQuery({ queryKey: key, queryFn: readTexts, placeholderData: keepPreviousData }).data ?? []
  );
}

export function useSuggestions(modelId: string, row: QueryRow): Suggestions {
  const { cache } = useServices().databases;
  const name = useDebouncedValue(row.propName);
  const value = useDebouncedValue(row.value);
  return {
    names: useTextList(['propertyNames', modelId, name], () =>
      suggestPropertyNames(cache, modelId, name),
    ),
    values: useTextList(['propertyValues', modelId, name, value], () =>
      suggestPropertyValues(cache, modelId, name, value),
    ),
    units: useTextList(['propertyUnits', modelId, name], () =>
      listPropertyUnits(cache, modelId, name),
    ),
  };
}
