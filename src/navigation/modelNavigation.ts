import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { NAVIGATION_TEXT } from '../constants/text/navigationText';
import { useIncomingDocumentStore, type DocumentKind } from '../store/incomingDocumentStore';
import { showNotice } from '../utils/showNotice';
import { getRouteModelId, type RootStackParams } from './routes';

export const navigationRef = createNavigationContainerRef<RootStackParams>();

const DOCUMENT_ROUTES = { ids: 'Ids', bcf: 'Notes' } as const;

function findOpenModelId(): string | null {
  const tabsRoute = navigationRef.getRootState()?.routes.find(({ name }) => name === 'ModelTabs');
  return tabsRoute ? getRouteModelId(tabsRoute) : null;
}

export function showLibrary(): void {
  navigationRef.navigate('Library', undefined, { pop: true });
}

/** Opens the Overview of a model that has become ready, unless the user has left the Library. */
export function showReadyModel(modelId: string): void {
  if (findOpenModelId() === modelId) return;
  if (navigationRef.getCurrentRoute()?.name !== 'Library') {
    showNotice('pass', NAVIGATION_TEXT.modelReady);
    return;
  }
  navigationRef.navigate('ModelTabs', { modelId });
  const documents = useIncomingDocumentStore.getState();
  const waitingKind = (['ids', 'bcf'] as const).find((kind) => documents[kind].length > 0);
  if (waitingKind) navigationRef.navigate(DOCUMENT_ROUTES[waitingKind], { modelId });
}

/** An IDS or BCF file applies to the open model, or else waits for the next one. */
export function showIncomingDocument(kind: DocumentKind, fileName: string): void {
  const modelId = findOpenModelId();
  if (modelId === null) {
    showNotice(
      'info',
      NAVIGATION_TEXT.documentReceived(fileName),
      NAVIGATION_TEXT.documentNeedsModel[kind],
    );
  } else {
    navigationRef.navigate(DOCUMENT_ROUTES[kind], { modelId }, { pop: true });
  }
}

/** Removes every screen between the Library and the current one. */
export function closeModelScreens(): void {
  navigationRef.dispatch((state) => {
    const routes = state.routes.filter((_, index) => index === 0 || index === state.index);
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}
