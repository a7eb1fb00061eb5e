import type { IconName } from '../../components/common/Icon';
import type { RootStackParams } from '../../navigation/routes';

export type TreeTarget =
  | { route: 'ElementList'; params: RootStackParams['ElementList'] }
  | { route: 'ElementDetail'; params: RootStackParams['ElementDetail'] };

export interface TreeNode {
  /** Unique among its siblings. */
  key: string;
  title: string;
  subtitle?: string;
  icon?: IconName;
  elementCount?: number;
  storey?: { id: number; elevation: number | null };
  /** What a tap opens. A tap on a node without a target expands or collapses it. */
  target?: TreeTarget;
  isInitiallyExpanded?: boolean;
  /** Undefined for a leaf. */
  loadChildren?: () => Promise<TreeNode[]>;
}

export interface OutlineRow {
  /** The keys from the root down to the node. */
  path: string;
  node: TreeNode;
  depth: number;
  isExpanded: boolean;
}
