import type { RootStackParams } from './routes';

// Types `useNavigation()` and the container's ref, as React Navigation's documentation describes.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParams {}
  }
}
