import type { ModelSummary } from '../../engine/model/modelSummary';

export interface OverviewPartProps {
  modelId: string;
  summary: ModelSummary;
}
