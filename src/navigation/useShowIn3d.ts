import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { EntitySet } from '../database/entity-set/entitySet';
import { useViewRequestStore, type ViewRequest } from '../store/viewer/viewRequestStore';
import type { Viewpoint } from '../viewer/viewpoint';
import type { RootStackParams } from './routes';

interface ShowIn3d {
  /** Selects and frames an entity, with its parts or its contents. */
  showElement(modelId: string, entityId: number): void;
  /** Frames the set, and ghosts the rest of the model. */
  showEntitySet(entitySet: EntitySet, title: string): void;
  showStoreyPlan(modelId: string, storeyId: number): void;
  showViewpoint(modelId: string, viewpoint: Viewpoint): void;
}

/** Each function opens the model's 3D tab. */
export function useShowIn3d(): ShowIn3d {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();
  return useMemo(() => {
    const sendRequest = (request: ViewRequest): void => {
      useViewRequestStore.setState({ request });
      navigation.navigate(
        'ModelTabs',
        { modelId: request.modelId, screen: 'Viewer' },
        { pop: true },
      );
    };
    return {
      showElement: (modelId, entityId) => sendRequest({ kind: 'element', modelId, entityId }),
      showEntitySet: (entitySet, title) =>
        sendRequest({ kind: 'entitySet', modelId: entitySet.modelId, entitySet, title }),
      showStoreyPlan: (modelId, storeyId) => sendRequest({ kind: 'storeyPlan', modelId, storeyId }),
      showViewpoint: (modelId, viewpoint) => sendRequest({ kind: 'viewpoint', modelId, viewpoint }),
    };
  }, [navigation]);
}
