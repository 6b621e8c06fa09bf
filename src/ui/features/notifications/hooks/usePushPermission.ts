import { useEffect, useState } from 'react';

import type { PushPermission } from '@domain/services/PushService';
import { useLinkOpener } from '@ui/shared/feedback';
import { useServices } from '@ui/shared/runtime';

interface PushPermissionState {
  /** Undefined until `getPermission` has settled. */
  permission: PushPermission | undefined;
  /** Shows the system prompt or, when `permission` is `denied`, the app's page in the system settings. */
  requestPermission: () => void;
}

export function usePushPermission(): PushPermissionState {
  const { push, appLifecycle } = useServices();
  const { openAppSettings } = useLinkOpener();
  const [permission, setPermission] = useState<PushPermission>();

  useEffect(() => {
    function readPermission(): void {
      push.getPermission().then(setPermission, () => setPermission('denied'));
    }
    readPermission();
    return appLifecycle.onForegroundChange(isForeground => {
      if (isForeground) readPermission();
    });
  }, [push, appLifecycle]);

  function requestPermission(): void {
    if (permission === 'denied') openAppSettings();
    else push.requestPermission().then(setPermission, () => setPermission('denied'));
  }

  return { permission, requestPermission };
}
