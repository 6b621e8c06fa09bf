import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CurrentMember } from '@stickside/contract';
import { Avatar, Caption, Card, Icon, Inline, ListRow, Typography } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';
import { spacing } from '@ui/shared/theme';

export function ProfileCard({ member }: { member: CurrentMember }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const contactStatus = t(
    member.contactHidden ? 'profile.contactHidden' : 'profile.contactVisible',
  );
  return (
    <Card>
      <ListRow
        leading={
          <View style={styles.avatar}>
            <Avatar name={member.name} photoUrl={member.photoUrl} size="medium" />
          </View>
        }
        title={<Typography variant="subheading">{member.name}</Typography>}
        subtitle={
          <Inline gap="xs">
            <Icon name={member.contactHidden ? 'eye-off-outline' : 'eye-outline'} size={16} />
            <Caption style={styles.contactStatus}>{contactStatus}</Caption>
          </Inline>
        }
        onPress={() => navigation.navigate('Profile')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: { paddingVertical: spacing.xs },
  contactStatus: { flexShrink: 1 },
});
