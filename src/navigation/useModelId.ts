import { createContext, useContext } from 'react';

export const ModelIdContext = createContext<string | null>(null);

/** The model that the enclosing tabs show. */
export function useModelId(): string {
  const modelId = useContext(ModelIdContext);
  if (modelId === null) throw new Error('useModelId must be called inside ModelTabs.');
  return modelId;
}
