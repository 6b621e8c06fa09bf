import { routes } from '@stickside/contract';

/**
 * Adds `redirected=true` when `policyUrl` can be this server's own page, which would otherwise
 * redirect to itself. The origins cannot be compared, because a proxy can replace the Host header.
 */
export function buildPolicyRedirectUrl(policyUrl: string): string {
  const url = new URL(policyUrl);
  if (url.pathname === routes.getPrivacyPage.path) url.searchParams.set('redirected', 'true');
  return url.href;
}
