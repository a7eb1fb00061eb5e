import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import { create } from 'zustand';
import { STARTUP_TEXT } from '../constants/text/startupText';
import type { AppServices, PlatformServices } from '../services/appServices';
import { loadEntries } from '../store/library/libraryEntries';
import { recoverLibrary } from '../store/library/recoverLibrary';
import { describeError } from '../utils/describeError';
import { StartupNotice } from './StartupNotice';

interface StartOptions {
  App: ComponentType<{ services: AppServices }>;
  /** Calls `onBlocked` if it has to wait for another window to close. */
  openServices(onBlocked: () => void): Promise<PlatformServices>;
  depthScanner: AppServices['depthScanner'];
  /** Views that the services need at the root of the tree. */
  ServiceViews?: ComponentType;
}

type StartupState =
  | { phase: 'opening' | 'blocked' }
  | { phase: 'ready'; services: AppServices }
  | { phase: 'failed'; error: unknown };

/** Opens the services and recovers the Library, and then mounts `App`. */
export function startApp({ App, openServices, depthScanner, ServiceViews }: StartOptions): void {
  const useStartupStore = create<StartupState>(() => ({ phase: 'opening' }));

  async function prepareServices(): Promise<void> {
    const platformServices = await openServices(() =>
      useStartupStore.setState({ phase: 'blocked' }),
    );
    const services = { ...platformServices, depthScanner };
    await loadEntries(services);
    // A full disk can fail the recovery, and the user needs the Library to free some space.
    await recoverLibrary(services).catch((error: unknown) =>
      console.error('Recovery failed, and runs again at the next launch.', error),
    );
    useStartupStore.setState({ phase: 'ready', services });
  }

  function Root(): ReactNode {
    const state = useStartupStore();
    return (
      <>
        {ServiceViews && <ServiceViews />}
        {state.phase === 'ready' && <App services={state.services} />}
        {state.phase === 'blocked' && (
          <StartupNotice
            icon="window-restore"
            message={STARTUP_TEXT.openElsewhere}
            detail={STARTUP_TEXT.openElsewhereAdvice}
          />
        )}
        {state.phase === 'failed' && (
          <StartupNotice
            tone="fail"
            icon="alert-circle-outline"
            message={STARTUP_TEXT.failed}
            detail={describeFailure(state.error)}
          />
        )}
      </>
    );
  }

  preventAutoHideAsync().catch(console.error);
  prepareServices().catch((error: unknown) => useStartupStore.setState({ phase: 'failed', error }));
  registerRootComponent(Root);
}

function describeFailure(error: unknown): string {
  const { message, detail } = describeError(error);
  return [message, detail, STARTUP_TEXT.failedAdvice].filter(Boolean).join('\n');
}
