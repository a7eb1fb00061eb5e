import type { EntitySet } from '../../database/entity-set/entitySet';
import type { CapturedView } from '../../store/notes/noteActions';

/** The initial content of a new note. */
export interface NoteDraft {
  title?: string;
  description?: string;
  entitySet?: EntitySet;
  /** The view of the 3D screen. Without it, the editor draws a view of the note's elements. */
  view?: CapturedView;
}
