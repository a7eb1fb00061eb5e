import type { Comparison } from '../../../database/compare/comparison';
import type { ChangeStyle } from './changeStyleRules';
import type { SyncedSelection } from './useSyncedSelection';

/** What the viewports and trees of one comparison share. */
export interface ViewState extends SyncedSelection {
  comparison: Comparison;
  changeStyle: ChangeStyle;
  showsSpaces: boolean;
}
