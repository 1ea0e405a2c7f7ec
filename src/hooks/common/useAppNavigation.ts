import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../../routes/routes';

export function useAppNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
