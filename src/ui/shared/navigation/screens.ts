import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ActivityType } from '@stickside/contract';

import type { RootParamList, TabParamList } from './RootParamList';

export type ScreenName = keyof RootParamList;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<RootParamList, Name>;

/**
 * What a feature adds to the app. Screens are given as getters: Metro inlines imports, so a
 * screen's code is evaluated when it first opens.
 */
export interface Feature {
  screens?: { [Name in ScreenName]?: () => ComponentType<ScreenProps<Name>> };
  tabs?: { [Name in keyof TabParamList]?: () => ComponentType };
  /** Mounted for as long as a member or guest session lasts. */
  SessionTask?: ComponentType;
}

export const detailScreenNames = {
  match: 'MatchDetail',
  training: 'TrainingDetail',
  event: 'EventDetail',
} as const satisfies Record<ActivityType, ScreenName>;

export function useRootNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}
