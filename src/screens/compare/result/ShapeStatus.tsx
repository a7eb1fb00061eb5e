import type { ReactElement } from 'react';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import type { ModelPair } from '../../../database/compare/comparison';
import { JobCancelledError } from '../../../services/engine/engineHost';
import { useMeshBuildStore, type MeshBuild } from '../../../store/viewer/meshBuildStore';
import { describeError } from '../../../utils/describeError';
import type { ShapeComparison } from './useShapeComparison';

interface ShapeStatusProps {
  modelIds: ModelPair;
  shapeComparison: ShapeComparison;
}

function getBuiltFraction(build: MeshBuild | undefined): number {
  return build?.status === 'building' ? build.fraction : Number(build?.status === 'ready');
}

/** The progress of an unfinished shape comparison, or why it stopped. */
export function ShapeStatus({
  modelIds,
  shapeComparison: { error, startRun, cancelRun },
}: ShapeStatusProps): ReactElement {
  const fraction = useMeshBuildStore(
    (builds) => (getBuiltFraction(builds[modelIds.A]) + getBuiltFraction(builds[modelIds.B])) / 2,
  );
  if (!error) {
    return (
      <ProgressBar label={COMPARE_TEXT.comparingShapes} fraction={fraction} onCancel={cancelRun} />
    );
  }
  const isCancelled = error instanceof JobCancelledError;
  return (
    <Banner
      tone={isCancelled ? 'info' : 'fail'}
      title={COMPARE_TEXT.shapesNotCompared}
      message={isCancelled ? null : describeError(error).message}
      action={<Button variant="quiet" label={COMPARE_TEXT.compareShapes} onPress={startRun} />}
    />
  );
}
