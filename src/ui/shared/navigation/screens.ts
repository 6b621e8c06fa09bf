import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ActivityType } from '@stickside/contract';

import type { RootParamList } from './RootParamList';

export type ScreenName = keyof RootParamList;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<RootParamList, Name>;

export const detailScreenNames = {
  match: 'MatchDetail',
  training: 'TrainingDetail',
  event: 'EventDetail',
} as const satisfies Record<ActivityType, ScreenName>;

export function useRootNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}

/** Returns the keys of a navigator's `screens` with their type, which `Object.keys` widens to string. */
export function listScreenNames<Name extends string>(screens: Record<Name, unknown>): Name[] {
  const names: Name[] = [];
  for (const name in screens) names.push(name);
  return names;
}
