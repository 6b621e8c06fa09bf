import { routes } from '@stickside/contract';

import { useLinkOpener } from '../feedback';
import { useLanguage } from '../i18n';
import { useRuntime } from '../runtime';

/** Returns a function that opens `clubPolicyUrl` or, when it is null, the server's privacy page. */
export function useOpenPrivacyPolicy(clubPolicyUrl: string | null = null): () => void {
  const { api } = useRuntime();
  const language = useLanguage();
  const { openUrl } = useLinkOpener();
  return () =>
    openUrl(clubPolicyUrl ?? api.resolveUrl(`${routes.getPrivacyPage.path}#${language}`));
}
