import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, RowGroup, Section, ToggleRow } from '@ui/shared/components';
import { QueryContent, ScrollContent } from '@ui/shared/layout';
import { useStoredValue } from '@ui/shared/runtime';

import {
  useNotificationSettingsQuery,
  useUpdateSettingMutation,
} from '../hooks/notificationQueries';
import { storedIsGuestNewsEnabled } from '../hooks/useDeviceRegistration';
import { useNotificationKinds, type KindDescription } from '../hooks/useNotificationKinds';
import { PermissionCard } from './PermissionCard';
import { TeamSwitches } from './TeamSwitches';

interface KindSwitchProps {
  description: KindDescription;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function KindSwitch({
  description: { icon, tone, label, hint },
  ...toggleProps
}: KindSwitchProps): ReactNode {
  return (
    <ToggleRow
      leading={<IconTile icon={icon} tone={tone} />}
      label={label}
      subtitle={hint}
      {...toggleProps}
    />
  );
}

/** Shows the new value while it is being saved, and the stored one again after a failure. */
function MemberSwitch({ description, isOn }: Omit<KindSwitchProps, 'onChange'>): ReactNode {
  const { kind } = description;
  const updateMutation = useUpdateSettingMutation(kind);
  return (
    <KindSwitch
      description={description}
      isOn={updateMutation.isPending ? updateMutation.variables.body?.[kind] === true : isOn}
      onChange={isEnabled => updateMutation.mutate({ body: { [kind]: isEnabled } })}
    />
  );
}

export function MemberSettings(): ReactNode {
  const { t } = useTranslation();
  const descriptions = useNotificationKinds();
  const settingsQuery = useNotificationSettingsQuery();
  return (
    <ScrollContent query={settingsQuery} gap="md">
      <PermissionCard />
      <Section title={t('notifications.memberTitle')} detail={t('notifications.memberScope')}>
        <QueryContent query={settingsQuery}>
          {settings => (
            <RowGroup>
              {descriptions.map(description => (
                <MemberSwitch
                  key={description.kind}
                  description={description}
                  isOn={settings[description.kind]}
                />
              ))}
            </RowGroup>
          )}
        </QueryContent>
      </Section>
      <TeamSwitches />
    </ScrollContent>
  );
}

export function GuestSettings(): ReactNode {
  const [newsDescription] = useNotificationKinds();
  const [isOn, setIsOn] = useStoredValue(storedIsGuestNewsEnabled);
  return (
    <ScrollContent gap="md">
      <PermissionCard />
      <RowGroup>
        {newsDescription && (
          <KindSwitch description={newsDescription} isOn={isOn} onChange={setIsOn} />
        )}
      </RowGroup>
      <TeamSwitches />
    </ScrollContent>
  );
}
