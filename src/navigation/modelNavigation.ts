import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { NAVIGATION_TEXT } from '../constants/text/navigationText';
import { useIncomingDocumentStore } from '../store/incomingDocumentStore';
import { showNotice } from '../utils/showNotice';
import { getRouteModelId, type RootStackParams } from './routes';

export const navigationRef = createNavigationContainerRef<RootStackParams>();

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
  if (useIncomingDocumentStore.getState().bcf.length > 0)
    navigationRef.navigate('Notes', { modelId });
}

/** Returns false, and does not navigate, when no model is open. */
export function showOpenModelScreen(routeName: 'Ids' | 'Notes'): boolean {
  const modelId = findOpenModelId();
  if (modelId !== null) navigationRef.navigate(routeName, { modelId }, { pop: true });
  return modelId !== null;
}

/** A BCF file applies to the open model, or else waits for the next one. */
export function showIncomingBcfFile(fileName: string): void {
  if (showOpenModelScreen('Notes')) return;
  showNotice('info', NAVIGATION_TEXT.documentReceived(fileName), NAVIGATION_TEXT.bcfNeedsModel);
}

/** Removes every screen between the Library and the current one. */
export function closeModelScreens(): void {
  navigationRef.dispatch((state) => {
    const routes = state.routes.filter((_, index) => index === 0 || index === state.index);
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}
