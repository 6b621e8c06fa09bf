import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  IconButton,
  IconTile,
  ListRow,
  SegmentedBar,
  Typography,
  type IconName,
} from '../components';
import { spacing } from '../theme';
import type { FileUpload } from './fileQueries';

interface UploadRowProps extends Pick<FileUpload, 'progress'> {
  label: string;
  icon: IconName;
  onPress: () => void;
  action?: ReactNode;
}

/** The row that starts an upload, and shows its progress and a cancel button while it runs. */
export function UploadRow({ label, icon, progress, ...rowProps }: UploadRowProps): ReactNode {
  const { t } = useTranslation();
  if (!progress) {
    return (
      <ListRow leading={<IconTile icon={icon} />} title={label} hasChevron={false} {...rowProps} />
    );
  }
  const percentage = Math.round(progress.fraction * 100);
  return (
    <ListRow
      leading={<IconTile icon="tray-arrow-up" />}
      title={
        <Typography weight="medium" numberOfLines={1}>
          {progress.fileName}
        </Typography>
      }
      subtitle={
        <SegmentedBar
          segments={[
            { color: 'primary', value: percentage },
            { color: 'subtle', value: 100 - percentage },
          ]}
          accessible
          role="progressbar"
          aria-label={t('files.uploading', { name: progress.fileName })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.bar}
        />
      }
      trailing={`${percentage}%`}
      action={
        progress.cancelUpload && (
          <IconButton
            icon="close"
            color="textMuted"
            label={t('files.cancelUpload')}
            onPress={progress.cancelUpload}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ bar: { marginTop: spacing.xs } });
