import { TurboModuleRegistry } from 'react-native';

import { devServerPort, releaseServerUrl } from './config';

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
