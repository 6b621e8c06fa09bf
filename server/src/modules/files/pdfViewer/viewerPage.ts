import { createHash } from 'node:crypto';

import { buildRequestPath, type FileSignature, type Language } from '@stickside/contract';

import { escapeHtml } from '../../../escapeHtml';
import { viewerScript } from './viewerScript';

const textsByLanguage = {
  en: {
    loading: 'Opening the document…',
    failed: 'This document could not be opened. Check your connection, or close and reopen it.',
    encrypted: 'This document has a password. Ask the club for a copy without one.',
    corrupt: 'This document is damaged. Ask the club for a new copy.',
    removed: 'This document has been removed.',
    unsupported: 'The software on this phone is too old to show this document in the app.',
    updateHint:
      'On Android, you can also update Chrome and Android System WebView in the Play Store.',
    openInBrowser: 'Open in your browser',
    retry: 'Retry',
  },
  nl: {
    loading: 'Het document wordt geopend…',
    failed: 'Dit document kan niet worden geopend. Controleer je verbinding of open het opnieuw.',
    encrypted: 'Dit document heeft een wachtwoord. Vraag de club om een versie zonder.',
    corrupt: 'Dit document is beschadigd. Vraag de club om een nieuwe versie.',
    removed: 'Dit document is verwijderd.',
    unsupported: 'De software op deze telefoon is te oud om dit document in de app te tonen.',
    updateHint:
      'Op Android kun je ook Chrome en Android System WebView bijwerken in de Play Store.',
    openInBrowser: 'Openen in je browser',
    retry: 'Opnieuw proberen',
  },
};

const viewerStyle = `
body { margin: 0; background: #e5e9ee; color: #334155; font: 1rem/1.5 system-ui, sans-serif; }
main { display: none; padding: 8px 8px 0; }
main div { position: relative; margin-bottom: 8px; background: #fff; }
canvas { position: absolute; width: 100%; height: 100%; }
section { display: none; padding: 30vh 32px 0; text-align: center; }
.ready main, .loading #loading, .failed #failed, .encrypted #encrypted,
.corrupt #corrupt, .removed #removed, .unsupported #unsupported { display: block; }
a, button {
  display: inline-block; padding: 12px 24px; border: 0; border-radius: 12px;
  background: #047857; color: #fff; font: inherit; font-weight: 600; text-decoration: none;
}
a:active, button:active { opacity: 0.7; }
button + a { display: block; margin-top: 8px; background: none; color: inherit; text-decoration: underline; }
@media (prefers-color-scheme: dark) { body { background: #0f172a; color: #cbd5e1; } }
`;

function buildHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

/**
 * Returns the policy of the viewer page and its worker: this origin's scripts and downloads,
 * WebAssembly for the image decoders, and no inline script or style but those in `inline`.
 */
function buildContentSecurityPolicy(inline?: { script: string; style: string }): string {
  return [
    "default-src 'none'",
    `script-src 'self' 'wasm-unsafe-eval' ${inline ? buildHashSource(inline.script) : ''}`,
    `style-src ${inline ? buildHashSource(inline.style) : "'none'"}`,
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

export const pageSecurityPolicy = buildContentSecurityPolicy({
  script: viewerScript,
  style: viewerStyle,
});
export const workerSecurityPolicy = buildContentSecurityPolicy();

/** The page holds nothing from the file, and `fileId` and `signature` only percent-encoded. */
export function buildViewerPage(
  language: Language,
  fileId: string,
  signature: FileSignature,
): string {
  const texts = textsByLanguage[language];
  // Relative to /files/:id/viewer, for a proxy that adds a path prefix.
  const fileUrl = buildRequestPath('../:id', { params: { id: fileId }, query: signature });
  const fileLink = `<a href="${escapeHtml(fileUrl)}">${texts.openInBrowser}</a>`;
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=6">
<title>PDF</title>
<style>${viewerStyle}</style>
</head>
<body class="unsupported">
<script>${viewerScript}</script>
<section id="unsupported" role="alert"><p>${texts.unsupported}</p>${fileLink}<p>${texts.updateHint}</p></section>
<section id="loading" role="status"><p>${texts.loading}</p></section>
<section id="failed" role="alert"><p>${texts.failed}</p><button>${texts.retry}</button>${fileLink}</section>
<section id="encrypted" role="alert"><p>${texts.encrypted}</p></section>
<section id="corrupt" role="alert"><p>${texts.corrupt}</p></section>
<section id="removed" role="alert"><p>${texts.removed}</p></section>
<main></main>
</body>
</html>`;
}
