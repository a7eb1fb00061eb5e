import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ProgressBar } from '../../components/common/ProgressBar';
import { QUANTITIES_TEXT } from '../../constants/text/quantitiesText';
import { useServices } from '../../services/servicesContext';
import { cancelMeshBuild, startMeshBuilds } from '../../store/viewer/meshBuildActions';
import { useMeshBuildStore } from '../../store/viewer/meshBuildStore';
import { describeError } from '../../utils/describeError';

interface ShapeMeasurementProps {
  modelId: string;
  hasShapes: boolean;
  hasMeasuredVolumes: boolean;
}

/** Offers to measure the model's shapes, and then says where the measured column comes from. */
export function ShapeMeasurement({
  modelId,
  hasShapes,
  hasMeasuredVolumes,
}: ShapeMeasurementProps): ReactElement {
  const services = useServices();
  const build = useMeshBuildStore((builds) => builds[modelId]);

  if (build?.status === 'building') {
    return (
      <ProgressBar
        fraction={build.fraction}
        label={QUANTITIES_TEXT.measuring}
        onCancel={() => cancelMeshBuild(modelId)}
      />
    );
  }
  if (hasShapes) {
    return (
      <AppText variant="caption" color="textSecondary">
        {hasMeasuredVolumes ? QUANTITIES_TEXT.measuredNote : QUANTITIES_TEXT.noClosedShapes}
      </AppText>
    );
  }

  const failure = build?.status === 'failed' ? describeError(build.error) : null;
  return (
    <>
      {failure && <Banner tone="fail" title={failure.message} message={failure.detail} />}
      <Button
        label={QUANTITIES_TEXT.measure}
        icon="cube-scan"
        variant="quiet"
        onPress={() => startMeshBuilds(services, [modelId])}
      />
    </>
  );
}
