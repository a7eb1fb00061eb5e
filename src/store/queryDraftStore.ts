import { create } from 'zustand';
import type { QueryRow } from '../database/query/queryRow';

/** The rows last typed into the Query Builder, so that leaving it, as for 3D, loses nothing. */
export const useQueryDraftStore = create<{ rows: QueryRow[] | null }>(() => ({ rows: null }));
