import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Caption, IconTile, ListRow, RowGroup } from '@ui/shared/components';
import { ScrollContent, Sheet } from '@ui/shared/layout';

import { useAcceptRulesMutation } from '../hooks/messageQueries';

const rules = [
  { name: 'respect', icon: 'whistle', tone: 'duty' },
  { name: 'children', icon: 'human-male-child', tone: 'primary' },
  { name: 'privacy', icon: 'lock-outline', tone: 'training' },
  { name: 'reporting', icon: 'flag-outline', tone: 'danger' },
] as const;

interface RulesSheetProps {
  footer?: ReactNode;
  onClose: () => void;
}

export function RulesSheet({ footer, onClose }: RulesSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('messages.rules.title')} footer={footer} onClose={onClose}>
      <ScrollContent gap="md">
        <RowGroup>
          {rules.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`messages.rules.${name}`)}
              subtitle={t(`messages.rules.${name}Hint`)}
            />
          ))}
        </RowGroup>
        <Caption>{t('messages.rules.enforcement')}</Caption>
      </ScrollContent>
    </Sheet>
  );
}

interface AcceptRulesSheetProps {
  /** Called once the server has stored the acceptance, unless the sheet was closed before. */
  onAccepted: () => void;
  onClose: () => void;
}

export function AcceptRulesSheet({ onAccepted, onClose }: AcceptRulesSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useAcceptRulesMutation();
  return (
    <RulesSheet
      onClose={onClose}
      footer={
        <Button
          label={t('messages.rules.accept')}
          isLoading={isPending}
          onPress={() => mutate({}, { onSuccess: onAccepted })}
        />
      }
    />
  );
}
