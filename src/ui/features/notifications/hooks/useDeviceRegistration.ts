import { useEffect } from 'react';
import { z } from 'zod';

import { defineStoredValue } from '@data/storage/DeviceStorage';
import { useLanguage } from '@ui/shared/i18n';
import {
  useIsOnline,
  useIsUpdateRequired,
  useServices,
  useSession,
  useStoredValue,
} from '@ui/shared/runtime';
import { useSubscribedTeamIds } from '@ui/shared/teams/useSubscribedTeamIds';

import { useRegisterDeviceMutation } from './notificationQueries';

/** A guest's setting. The device's registration carries it to the server. */
export const storedIsGuestNewsEnabled = defineStoredValue({
  key: 'isGuestNewsEnabled',
  schema: z.boolean(),
  defaultValue: true,
});

/**
 * Registers the device whenever its settings change, and shows no error on failure. It does not
 * wait for permission: registering also unlinks the push token from the device's previous user.
 */
export function useDeviceRegistration(): void {
  const { appLifecycle } = useServices();
  const clubId = useSession().club.id;
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isUpdateRequired = useIsUpdateRequired();
  const [isNewsEnabled] = useStoredValue(storedIsGuestNewsEnabled);
  const favouriteTeamIds = useSubscribedTeamIds();
  const { mutate, isError, variables } = useRegisterDeviceMutation();

  useEffect(() => {
    if (isOnline && !isUpdateRequired)
      mutate({ clubId, language, isNewsEnabled, favouriteTeamIds });
  }, [mutate, isOnline, isUpdateRequired, clubId, language, isNewsEnabled, favouriteTeamIds]);

  useEffect(() => {
    if (!isError) return undefined;
    return appLifecycle.onForegroundChange(isForeground => {
      if (isForeground) mutate(variables);
    });
  }, [appLifecycle, mutate, isError, variables]);
}
