import type { Feature } from '@ui/shared/navigation';

import { NationalNewsScreen } from './screens/NationalNewsScreen';
import { NewsDetailScreen } from './screens/NewsDetailScreen';
import { NewsFormScreen } from './screens/NewsFormScreen';
import { NewsScreen } from './screens/NewsScreen';

export const newsFeature: Feature = {
  tabs: { News: () => NewsScreen },
  screens: {
    NewsDetail: () => NewsDetailScreen,
    NewsForm: () => NewsFormScreen,
    NationalNews: () => NationalNewsScreen,
  },
};
