import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { CheckboxRow } from '../../../components/common/CheckboxRow';
import { COMMON_TEXT } from '../../../constants/text/commonText';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import type { ModelFile } from '../../../database/library/modelFile';
import { UserFacingError } from '../../../engine/userFacingError';
import { useServices } from '../../../services/servicesContext';
import { openModel } from '../../../store/library/libraryActions';
import { useLibraryStore } from '../../../store/libraryStore';
import { startMeshBuilds } from '../../../store/viewer/meshBuildActions';
import { useMeshBuildStore } from '../../../store/viewer/meshBuildStore';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useTheme } from '../../../theme/useTheme';
import { areFarApart, createBox } from '../../../viewer/bounds';
import { useViewer, useViewerState } from '../viewerContext';

const TEXT = VIEWER_TEXT.layers;

/** Unticking a model takes it out of the scene, which frees its memory. */
function OtherModelRow({ model }: { model: ModelFile }): ReactElement {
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
      store.setState(({ addedModelIds }) => ({
        addedModelIds: addedModelIds
          .filter((id) => id !== model.id)
          .concat(shouldAdd ? model.id : []),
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
      <CheckboxRow
        label={models.find(({ id }) => id === modelId)?.name ?? ''}
        description={TEXT.openModel}
        isChecked={!isOpenModelHidden}
        onChange={(isChecked) => store.setState({ isOpenModelHidden: !isChecked, selection: null })}
      />
      {otherModels.map((model) => (
        <OtherModelRow key={model.id} model={model} />
      ))}
      {otherModels.length === 0 && (
        <AppText color="textSecondary" style={layoutStyles.content}>
          {TEXT.noOtherModels}
        </AppText>
      )}
    </ScrollView>
  );
}
