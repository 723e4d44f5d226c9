import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { EditorStackParamList, RootStackParamList } from './routes';

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

/** Valid only inside `EventEditor`. */
export function useEditorNavigation() {
  return useNavigation<NativeStackNavigationProp<EditorStackParamList>>();
}
