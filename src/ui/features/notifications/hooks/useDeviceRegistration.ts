import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import type { Runtime } from '@data/Runtime';
import { defineStoredValue } from '@data/storage/DeviceStorage';
import type { RouteInput } from '@stickside/contract';
import { useLanguage } from '@ui/shared/i18n';
import { useIsOnline, useRuntime, useSession, useStoredValue } from '@ui/shared/runtime';

/** A guest's only setting. The device's registration carries it to the server. */
export const storedIsGuestNewsEnabled = defineStoredValue({
  key: 'isGuestNewsEnabled',
  schema: z.boolean(),
  defaultValue: true,
});

type DeviceSettings = Omit<RouteInput<'registerDevice'>['body'], 'platform' | 'token'>;

async function registerDevice(
  { api, services: { push } }: Runtime,
  settings: DeviceSettings,
): Promise<void> {
  const config = push.platform === 'android' ? await api.request('getPushConfig', {}) : undefined;
  const token = await push.register(config?.vapidPublicKey ?? undefined);
  await api.request('registerDevice', { body: { platform: push.platform, token, ...settings } });
}

/**
 * Registers the device whenever its settings change, and shows no error on failure. It does not
 * wait for permission: registering also unlinks the push token from the device's previous user.
 */
export function useDeviceRegistration(): void {
  const runtime = useRuntime();
  const { appLifecycle } = runtime.services;
  const clubId = useSession().club.id;
  const language = useLanguage();
  const isOnline = useIsOnline();
  const [isNewsEnabled] = useStoredValue(storedIsGuestNewsEnabled);
  const { mutate, isError, variables } = useMutation({
    mutationFn: (settings: DeviceSettings) => registerDevice(runtime, settings),
    // Mutations in one scope run in order, so the latest settings are stored last.
    scope: { id: 'registerDevice' },
  });

  useEffect(() => {
    if (isOnline) mutate({ clubId, language, isNewsEnabled });
  }, [mutate, isOnline, clubId, language, isNewsEnabled]);

  useEffect(() => {
    if (!isError) return undefined;
    return appLifecycle.onForegroundChange(isForeground => {
      if (isForeground) mutate(variables);
    });
  }, [appLifecycle, mutate, isError, variables]);
}
