import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { CheckboxRow } from '../../../components/common/CheckboxRow';
import { IconButton } from '../../../components/common/IconButton';
import { COMMON_TEXT } from '../../../constants/text/commonText';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import type { ModelFile } from '../../../database/library/modelFile';
import { UserFacingError } from '../../../engine/userFacingError';
import { useServices } from '../../../services/servicesContext';
import { openModel } from '../../../store/library/libraryActions';
import { useLibraryStore, useModelFile } from '../../../store/libraryStore';
import { startMeshBuilds } from '../../../store/viewer/meshBuildActions';
import { useMeshBuildStore } from '../../../store/viewer/meshBuildStore';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useTheme } from '../../../theme/useTheme';
import { areFarApart, createBox } from '../../../viewer/bounds';
import { useViewer, useViewerState } from '../viewerContext';

const TEXT = VIEWER_TEXT.layers;

function setIncluded(ids: readonly string[], id: string, isIncluded: boolean): string[] {
  return ids.filter((other) => other !== id).concat(isIncluded ? id : []);
}

function ModelRow({ modelId, children }: { modelId: string; children: ReactNode }): ReactElement {
  const { modelIds, store } = useViewer();
  const xrayModelIds = useViewerState((state) => state.xrayModelIds);
  const isXray = xrayModelIds.includes(modelId);
  const name = useModelFile(modelId)?.name ?? '';
  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>{children}</View>
      {modelIds.length > 1 && modelIds.includes(modelId) && (
        <IconButton
          icon="circle-opacity"
          label={TEXT.formatXray(name)}
          isSelected={isXray}
          onPress={() =>
            store.setState({ xrayModelIds: setIncluded(xrayModelIds, modelId, !isXray) })
          }
        />
      )}
    </View>
  );
}

/** Unticking a model takes it out of the scene, which frees its memory. */
function OtherModelCheckbox({ model }: { model: ModelFile }): ReactElement {
  const { colors } = useTheme();
  const services = useServices();
  const { modelId, store } = useViewer();
  const isFarAway = useMeshBuildStore((builds) => {
    const [a, b] = [builds[modelId], builds[model.id]].map(
      (build) => build?.status === 'ready' && build.summary.focusBounds,
    );
    return a && b && areFarApart(createBox(a), createBox(b));
  });
  const isAdded = useViewerState((state) => state.addedModelIds.includes(model.id));

  const setAdded = useMutation({
    mutationFn: async (shouldAdd: boolean) => {
      if (shouldAdd && !(await openModel(services, model.id))) {
        throw new UserFacingError(TEXT.modelUnavailable, model.name);
      }
      if (shouldAdd) startMeshBuilds(services, [model.id]);
      store.setState(({ addedModelIds, xrayModelIds }) => ({
        addedModelIds: setIncluded(addedModelIds, model.id, shouldAdd),
        xrayModelIds: setIncluded(xrayModelIds, model.id, false),
        selection: null,
        isolated: null,
      }));
    },
  });

  return (
    <CheckboxRow
      label={model.name}
      description={isFarAway ? TEXT.farAway : null}
      isChecked={isAdded}
      onChange={(shouldAdd) => setAdded.mutate(shouldAdd)}
      trailing={
        setAdded.isPending && (
          <ActivityIndicator aria-label={COMMON_TEXT.loading} color={colors.primary} />
        )
      }
    />
  );
}

export function ModelList(): ReactElement {
  const { modelId, store } = useViewer();
  const isOpenModelHidden = useViewerState((state) => state.isOpenModelHidden);
  const models = useLibraryStore((library) => library.models);
  const otherModels = models
    .filter(({ id, parseStatus }) => id !== modelId && parseStatus !== 'failed')
    .sort((a, b) => a.name.localeCompare(b.name) || Number(a.id) - Number(b.id));

  return (
    <ScrollView>
      <ModelRow modelId={modelId}>
        <CheckboxRow
          label={models.find(({ id }) => id === modelId)?.name ?? ''}
          description={TEXT.openModel}
          isChecked={!isOpenModelHidden}
          onChange={(isChecked) =>
            store.setState({ isOpenModelHidden: !isChecked, selection: null })
          }
        />
      </ModelRow>
      {otherModels.map((model) => (
        <ModelRow key={model.id} modelId={model.id}>
          <OtherModelCheckbox model={model} />
        </ModelRow>
      ))}
      {otherModels.length === 0 && (
        <AppText color="textSecondary" style={layoutStyles.content}>
          {TEXT.noOtherModels}
        </AppText>
      )}
    </ScrollView>
  );
}
