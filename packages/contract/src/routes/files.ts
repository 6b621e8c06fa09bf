import { z } from 'zod';

import { defineRoute } from '../core/defineRoute';
import { idParamsSchema, idSchema, languageSchema } from '../core/fields';
import { linkSignatureFields } from './downloadFields';

export const maxFileBytes = 20 * 1024 * 1024;

/** Determines a file's upload and read permissions, and its accepted media types. */
const filePurposeSchema = z.enum([
  'newsImage',
  'newsAttachment',
  'logo',
  'sponsor',
  'contract',
  'memberPhoto',
]);
export type FilePurpose = z.infer<typeof filePurposeSchema>;

/** A file as the app opens it. URLs are relative to the server's origin, and signed when private. */
export const storedFileSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** `image/webp` or `application/pdf`. */
  mediaType: z.string(),
  url: z.string(),
  /** Images only: the list size. */
  thumbnailUrl: z.string().optional(),
  /** PDFs only: a page that shows the document in a web view. */
  viewerUrl: z.string().optional(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

const fileSizeSchema = z.enum(['list', 'full']);
export type FileSize = z.infer<typeof fileSizeSchema>;

const signatureQuerySchema = z.object(linkSignatureFields).partial();
export type FileSignature = z.infer<typeof signatureQuerySchema>;

export const fileErrors = {
  /** The content is not JPEG, PNG, WebP or PDF. */
  fileTypeUnsupported: 422,
  /** The purpose accepts only images, and the content is not JPEG, PNG or WebP. */
  imageRequired: 422,
  imageUnreadable: 422,
  pdfUnreadable: 422,
  /** `limit` is in megapixels, and depends on the image's encoding. */
  imageTooLarge: 413,
};

export const fileRoutes = {
  uploadFile: defineRoute({
    method: 'POST',
    path: '/files',
    summary: 'Upload a file, to attach within a day. Only `memberPhoto` is open to non-admins.',
    access: 'member',
    query: z.object({ purpose: filePurposeSchema }),
    maxUploadBytes: maxFileBytes,
    isUploadStreamed: true,
    response: storedFileSchema,
  }),
  getFile: defineRoute({
    method: 'GET',
    path: '/files/:id',
    summary: 'Download a file. A private one needs a signature, or a session that may read it.',
    access: 'public',
    params: idParamsSchema,
    query: signatureQuerySchema.extend({ size: fileSizeSchema.default('full') }),
    responseMediaType: 'application/octet-stream',
  }),
  getPdfViewer: defineRoute({
    method: 'GET',
    path: '/files/:id/viewer',
    summary: 'Read the page that shows a PDF. It downloads the file with the same signature.',
    access: 'public',
    params: idParamsSchema,
    /** `language` defaults to the first language of `Accept-Language`. */
    query: signatureQuerySchema.extend({ language: languageSchema.optional() }),
    responseMediaType: 'text/html',
  }),
  getPdfViewerAsset: defineRoute({
    method: 'GET',
    path: '/pdfjs/:version/:name',
    summary: 'Download a script, font or decoder of the PDF viewer',
    access: 'public',
    params: z.object({ version: z.string().max(20), name: z.string().max(100) }),
    responseMediaType: 'application/octet-stream',
  }),
};
