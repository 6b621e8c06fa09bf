import { createHash } from 'node:crypto';

function buildHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

/**
 * Returns the policy of the viewer page and its worker: this origin's scripts and downloads,
 * WebAssembly for the image decoders, and no inline script or style but those in `inline`.
 */
export function buildContentSecurityPolicy(inline?: { script: string; style: string }): string {
  return [
    "default-src 'none'",
    `script-src 'self' 'wasm-unsafe-eval' ${inline ? buildHashSource(inline.script) : ''}`,
    `style-src ${inline ? buildHashSource(inline.style) : "'none'"}`,
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}
