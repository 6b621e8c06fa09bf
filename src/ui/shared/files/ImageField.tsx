import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup, ServerImage } from '../components';
import { FieldFrame, type FieldProps } from '../forms';
import { sponsorBannerAspectRatio } from '../sponsors/SponsorBanner';
import { defineThemedStyles, spacing } from '../theme';
import { useFileUpload } from './fileQueries';
import { RemoveFileButton } from './FileRow';
import { UploadRow } from './UploadRow';

interface ImageFieldProps<Values extends FieldValues> extends FieldProps<
  Values,
  string | null | undefined
> {
  purpose: 'logo' | 'sponsor' | 'newsImage';
  /** The image that the field's default value refers to. */
  initialUrl?: string | null;
  /** A required image can be replaced, but not removed. */
  isRequired?: boolean;
}

/** Edits the id of an uploaded image, previewed as the app will show it. Removing it sets null. */
export function ImageField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  purpose,
  initialUrl,
  isRequired,
}: ImageFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const [url, setUrl] = useState(initialUrl);
  const { uploadPhoto, progress } = useFileUpload(purpose, file => {
    setUrl(file.url);
    field.onChange(file.id);
  });
  const hasImage = Boolean(field.value);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <RowGroup>
        {hasImage && (
          <View style={purpose === 'logo' && styles.logoBackground}>
            <ServerImage
              url={url}
              label={label}
              resizeMode={purpose === 'newsImage' ? 'cover' : 'contain'}
              style={styles[purpose]}
              fallback={null}
            />
          </View>
        )}
        <UploadRow
          icon="image-plus-outline"
          label={t(hasImage ? 'files.replaceImage' : 'files.chooseImage')}
          progress={progress}
          onPress={uploadPhoto}
          action={
            hasImage &&
            !isRequired && <RemoveFileButton name={label} onPress={() => field.onChange(null)} />
          }
        />
      </RowGroup>
    </FieldFrame>
  );
}

const useStyles = defineThemedStyles(palette => ({
  logoBackground: { padding: spacing.lg, backgroundColor: palette.hero },
  logo: { height: 88 },
  sponsor: { aspectRatio: sponsorBannerAspectRatio, backgroundColor: palette.onHero },
  newsImage: { aspectRatio: 2 },
}));
