import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { RouteParams } from '../types/routes';

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}

/**
 * For use after an `await`, by when the user may have left for another screen.
 */
export function closeScreen(navigation: {
  isFocused(): boolean;
  goBack(): void;
}): void {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
