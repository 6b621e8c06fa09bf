import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing, useHasLargeText } from '../theme';
import { Avatar } from './Avatar';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  /** An avatar or a tile, instead of `icon`. */
  leading?: ReactNode;
  /** A value or a tag, which is part of the pressable area. */
  trailing?: ReactNode;
  /** A separate control, outside the pressable area. */
  action?: ReactNode;
  onPress?: () => void;
  /** By default a pressable row without an `action` has a chevron. */
  hasChevron?: boolean;
  isDestructive?: boolean;
}

/** The one row of every card, menu and picker. Text props take a string or an element. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  onPress,
  hasChevron = onPress !== undefined && !action,
  isDestructive,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const contentStyle = [styles.content, hasLargeText && styles.wideContent];
  const content = (
    <>
      {icon ? <Icon name={icon} color={isDestructive ? 'absent' : 'textMuted'} /> : leading}
      <View style={styles.texts}>
        {typeof title === 'string' ? (
          <Typography weight="medium" color={isDestructive ? 'absent' : 'text'}>
            {title}
          </Typography>
        ) : (
          title
        )}
        <MutedText variant="caption" content={subtitle} />
      </View>
      <MutedText variant="body" content={trailing} />
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </>
  );
  return (
    <View style={[styles.row, hasLargeText && styles.wrappingRow]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={contentStyle} {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? (
        <Inline gap="xs" style={styles.action}>
          {action}
        </Inline>
      ) : null}
    </View>
  );
}

function MutedText({
  variant,
  content,
}: {
  variant: 'body' | 'caption';
  content: ReactNode;
}): ReactNode {
  if (typeof content !== 'string') return content;
  if (content === '') return null;
  return (
    <Typography variant={variant} color="textMuted">
      {content}
    </Typography>
  );
}

interface PersonRowProps extends Omit<ListRowProps, 'title' | 'leading' | 'icon'> {
  person: { name: string; photoUrl?: string | null };
}

export function PersonRow({ person: { name, photoUrl }, ...rowProps }: PersonRowProps): ReactNode {
  return (
    <ListRow leading={<Avatar name={name} photoUrl={photoUrl} />} title={name} {...rowProps} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  // With large text, an action that is wider than the remaining 40% moves under the content.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideContent: { minWidth: '60%' },
  texts: { flex: 1 },
  action: { paddingRight: spacing.sm, paddingVertical: spacing.xs },
});
