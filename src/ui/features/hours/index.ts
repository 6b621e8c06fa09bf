import type { Feature } from '@ui/shared/navigation';

import { ContractFormScreen } from './screens/ContractFormScreen';
import { ContractScreen } from './screens/ContractScreen';
import { ContractsScreen } from './screens/ContractsScreen';

export const hoursFeature: Feature = {
  screens: {
    Contracts: () => ContractsScreen,
    Contract: () => ContractScreen,
    ContractForm: () => ContractFormScreen,
  },
};
