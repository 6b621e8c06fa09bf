import type { Feature } from '@ui/shared/navigation';

import { SignInCodeScreen } from './screens/SignInCodeScreen';
import { SignInEmailScreen } from './screens/SignInEmailScreen';
import { SignInMemberScreen } from './screens/SignInMemberScreen';

export const signInFeature: Feature = {
  screens: {
    SignInEmail: () => SignInEmailScreen,
    SignInCode: () => SignInCodeScreen,
    SignInMember: () => SignInMemberScreen,
  },
};
