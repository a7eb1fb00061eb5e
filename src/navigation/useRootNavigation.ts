import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParams } from './routes';

/** `useNavigation` with the stack's own methods, such as `push`, which the tabs inherit. */
export function useRootNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}
