import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, RowGroup, type IconName } from '../components';
import type { ColorName } from '../theme';
import { ScrollContent } from './ScrollContent';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

/** Entries that are `false` or undefined are omitted, as in `[canEdit && editAction]`. */
export type MenuActions = (MenuAction | false | undefined)[];

interface MenuProps {
  title: string;
  actions: MenuActions;
}

export function MenuSheet({
  title,
  actions,
  onClose,
}: MenuProps & { onClose: () => void }): ReactNode {
  function runAction(action: MenuAction): void {
    onClose();
    action.onPress();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        <RowGroup>
          {actions.map(
            action =>
              action && (
                <ListRow
                  key={action.label}
                  icon={action.icon}
                  title={action.label}
                  isDestructive={action.isDestructive}
                  hasChevron={false}
                  onPress={() => runAction(action)}
                />
              ),
          )}
        </RowGroup>
      </ScrollContent>
    </Sheet>
  );
}

/** The overflow button that opens a `MenuSheet`. It renders nothing when there is no action. */
export function MenuButton({
  color,
  label,
  ...menuProps
}: MenuProps & { color?: ColorName; label?: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!menuProps.actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label ?? t('common.moreActions')}
        color={color}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet {...menuProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
