import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../navigation/routes';

export function useAppNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
