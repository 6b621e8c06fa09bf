import { createHash } from 'node:crypto';

import type { Language } from '@stickside/contract';

import { viewerScript } from './viewerScript';

const textsByLanguage = {
  en: {
    loading: 'Opening the document…',
    failed: 'This document could not be opened. Check your connection, or close and reopen it.',
    encrypted: 'This document has a password. Ask the club for a copy without one.',
    damaged: 'This document is damaged. Ask the club for a new copy.',
    removed: 'This document has been removed.',
    retry: 'Try again',
  },
  nl: {
    loading: 'Document openen…',
    failed: 'Dit document kan niet worden geopend. Controleer je verbinding of open het opnieuw.',
    encrypted: 'Dit document heeft een wachtwoord. Vraag de club om een versie zonder.',
    damaged: 'Dit document is beschadigd. Vraag de club om een nieuwe versie.',
    removed: 'Dit document is verwijderd.',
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
.damaged #damaged, .removed #removed { display: block; }
button {
  min-height: 48px; padding: 0 24px; border: 0; border-radius: 12px;
  background: #047857; color: #fff; font: inherit; font-weight: 600;
}
button:active { opacity: 0.7; }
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

/** The page holds nothing from the request or the file: its script reads its own URL. */
export function buildViewerPage(language: Language): string {
  const texts = textsByLanguage[language];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=6">
<title>PDF</title>
<style>${viewerStyle}</style>
</head>
<body class="loading">
<section id="loading" role="status"><p>${texts.loading}</p></section>
<section id="failed" role="alert"><p>${texts.failed}</p><button>${texts.retry}</button></section>
<section id="encrypted" role="alert"><p>${texts.encrypted}</p></section>
<section id="damaged" role="alert"><p>${texts.damaged}</p></section>
<section id="removed" role="alert"><p>${texts.removed}</p></section>
<main></main>
<script type="module">${viewerScript}</script>
</body>
</html>`;
}
