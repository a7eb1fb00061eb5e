import { create } from 'zustand';

/** Unsent comments by note GUID, so that a look at the 3D view or another note loses no text. */
export const useCommentDraftStore = create<Record<string, string | undefined>>(() => ({}));
