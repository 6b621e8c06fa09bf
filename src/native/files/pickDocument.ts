import type { DocumentPickerResponse } from '@react-native-documents/picker';
import { z } from 'zod';

import type { DocumentKind, PickedFile } from '@domain/services/fileServices';
import type { DevicePlatform } from '@stickside/contract';

type PickedDocument = Pick<
  DocumentPickerResponse,
  'uri' | 'name' | 'type' | 'size' | 'hasRequestedType'
>;
type OpenDocumentPicker = (options: {
  type: string[];
}) => Promise<[PickedDocument, ...PickedDocument[]]>;

/** Uniform type identifiers on iOS, MIME types on Android. */
const fileTypes: Record<DevicePlatform, Record<DocumentKind, string[]>> = {
  ios: {
    attachment: ['public.jpeg', 'public.png', 'org.webmproject.webp', 'com.adobe.pdf'],
    spreadsheet: ['public.comma-separated-values-text', 'org.openxmlformats.spreadsheetml.sheet'],
  },
  android: {
    attachment: ['image/jpeg', 'image/png', 'image/webp', 'application/pdf'],
    spreadsheet: [
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      // Document providers label a CSV file with any of these.
      'text/csv',
      'text/comma-separated-values',
      'text/plain',
      'application/vnd.ms-excel',
    ],
  },
};

/** A cancelled picker, or a second tap while the picker is opening. */
const cancellationSchema = z.object({
  code: z.enum(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS']),
});

export async function pickDocument(
  openPicker: OpenDocumentPicker,
  platform: DevicePlatform,
  kind: DocumentKind,
): Promise<PickedFile | null> {
  try {
    const [file] = await openPicker({ type: fileTypes[platform][kind] });
    // Some Android document providers ignore the requested types.
    if (!file.hasRequestedType) {
      throw new Error(`File type "${file.type ?? 'unknown'}" is not valid for kind "${kind}"`);
    }
    return {
      uri: file.uri,
      name: file.name ?? 'document',
      // Android fails an upload whose file part has no type.
      mimeType: file.type ?? 'application/octet-stream',
      sizeBytes: file.size,
    };
  } catch (error) {
    if (cancellationSchema.safeParse(error).success) return null;
    throw error;
  }
}
