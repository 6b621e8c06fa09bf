import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';

import type { TabParamList } from '@ui/shared/navigation';

type ClubParams = NonNullable<TabParamList['Club']>;

/** The tab and the filter are route parameters, so that another screen can select them. */
export function useClubParams(): [ClubParams, (changes: ClubParams) => void] {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Club'>>();
  const { params = {} } = useRoute<RouteProp<TabParamList, 'Club'>>();
  return [params, changes => navigation.setParams(changes)];
}
