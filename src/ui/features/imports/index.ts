import type { Feature } from '@ui/shared/navigation';

export const importsFeature: Feature = {};
