import { type RouteProp, useRoute } from '@react-navigation/native';
import type { RootStackParamList } from '../navigation/types';

export function useRouteParams<Name extends keyof RootStackParamList>(): RootStackParamList[Name] {
  return useRoute<RouteProp<RootStackParamList, Name>>().params as RootStackParamList[Name];
}
