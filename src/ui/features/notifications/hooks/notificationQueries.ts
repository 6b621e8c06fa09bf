import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { NotificationKind, RouteInput } from '@stickside/contract';
import {
  useRouteMutation,
  useRouteQuery,
  useSetRouteData,
  type RouteMutation,
  type RouteQuery,
} from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

type DeviceSettings = Omit<RouteInput<'registerDevice'>['body'], 'platform' | 'token'>;

export function useNotificationSettingsQuery(): RouteQuery<'getNotificationSettings'> {
  return useRouteQuery('getNotificationSettings', {});
}

export function useUpdateSettingMutation(
  kind: NotificationKind,
): RouteMutation<'updateNotificationSettings'> {
  const setRouteData = useSetRouteData();
  return useRouteMutation('updateNotificationSettings', {
    invalidates: [],
    // Only `kind` is copied: responses for two switches can arrive out of order.
    onSuccess: savedSettings =>
      setRouteData('getNotificationSettings', {}, (settings = savedSettings) => ({
        ...settings,
        [kind]: savedSettings[kind],
      })),
  });
}

export function useRegisterDeviceMutation(): UseMutationResult<void, Error, DeviceSettings> {
  const { api, services } = useRuntime();
  const { push } = services;
  return useMutation({
    async mutationFn(settings) {
      const config =
        push.platform === 'android' ? await api.request('getPushConfig', {}) : undefined;
      const token = await push.register(config?.vapidPublicKey ?? undefined);
      await api.request('registerDevice', {
        body: { platform: push.platform, token, ...settings },
      });
    },
    // Mutations in one scope run in order, so the latest settings are stored last.
    scope: { id: 'registerDevice' },
    // `push.register` rejects at every launch without VAPID keys or Google Play services.
    meta: { isFailureExpected: true },
  });
}
