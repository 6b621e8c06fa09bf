import type { FilePurpose } from '@stickside/contract';

export interface PurposeRule {
  isPublic: boolean;
  acceptsPdf: boolean;
  /** The longest edge of an image's list size. */
  listSizePixels: number;
}

export const purposeRules: Record<FilePurpose, PurposeRule> = {
  newsImage: { isPublic: true, acceptsPdf: false, listSizePixels: 960 },
  newsAttachment: { isPublic: true, acceptsPdf: true, listSizePixels: 480 },
  logo: { isPublic: true, acceptsPdf: false, listSizePixels: 384 },
  sponsor: { isPublic: true, acceptsPdf: false, listSizePixels: 1200 },
  contract: { isPublic: false, acceptsPdf: true, listSizePixels: 480 },
  memberPhoto: { isPublic: false, acceptsPdf: false, listSizePixels: 384 },
};
