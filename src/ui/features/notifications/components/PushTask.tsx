import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { defineStoredValue } from '@data/storage/DeviceStorage';
import { useStoredValue } from '@ui/shared/runtime';

import { useDeviceRegistration } from '../hooks/useDeviceRegistration';
import { useNotificationEvents } from '../hooks/useNotificationEvents';
import { usePushPermission } from '../hooks/usePushPermission';
import { PermissionSheet } from './PermissionSheet';

const storedIsPermissionSheetAnswered = defineStoredValue({
  key: 'isPermissionSheetAnswered',
  schema: z.boolean(),
  defaultValue: false,
});

/** Registers the device, handles its notifications, and requests permission once. */
export function PushTask(): ReactNode {
  useDeviceRegistration();
  useNotificationEvents();
  const isFocused = useIsFocused();
  const { permission, requestPermission } = usePushPermission();
  const [isAnswered, setIsAnswered] = useStoredValue(storedIsPermissionSheetAnswered);
  if (permission !== 'undetermined' || isAnswered || !isFocused) return null;
  return (
    <PermissionSheet
      onClose={() => setIsAnswered(true)}
      onAccept={() => {
        setIsAnswered(true);
        requestPermission();
      }}
    />
  );
}
