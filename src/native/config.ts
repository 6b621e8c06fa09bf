import { TurboModuleRegistry } from 'react-native';

/** The server that release builds use: an HTTPS origin without a trailing slash. */
export const releaseServerUrl = 'https://stickside.example';

/** The port of the dev server, which debug builds reach on Metro's host. */
export const devServerPort = 3000;

interface SourceCodeModule {
  getConstants(): { scriptURL: string };
}

/** Returns the dev server's origin on the host that served `bundleUrl`. */
export function getDevServerUrl(bundleUrl: string): string {
  const metroHost = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
  return `http://${metroHost}:${devServerPort}`;
}

export function getApiBaseUrl(): string {
  if (!__DEV__) return releaseServerUrl;
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return getDevServerUrl(sourceCode.getConstants().scriptURL);
}
