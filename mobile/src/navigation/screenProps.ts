import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StackRoutes } from './routes';

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
