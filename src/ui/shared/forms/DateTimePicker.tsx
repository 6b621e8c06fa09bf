import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimeDialogProps } from '@domain/services/NativeViews';

import { Layer } from '../layout';
import { useServices } from '../runtime';
import { usePalette } from '../theme';

type DateTimePickerProps = Omit<
  DateTimeDialogProps,
  'confirmLabel' | 'cancelLabel' | 'languageCode' | 'colors'
>;

/** The platform's date or time dialog in the app's language and theme. It is open while mounted. */
export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { DateTimeDialog } = useServices().views;
  const palette = usePalette();
  return (
    <Layer label={props.title} onClose={props.onCancel}>
      <DateTimeDialog
        {...props}
        confirmLabel={t('common.confirmSelection')}
        cancelLabel={t('common.cancel')}
        languageCode={i18n.language}
        colors={palette}
      />
    </Layer>
  );
}
