import moment from 'moment';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Button, Image, StyleSheet, Text, TextInput, View } from 'react-native';

import type {
  DateTimeDialogProps,
  ImageGalleryProps,
  NativeViews,
  VideoPlayerProps,
  WebPageProps,
} from '@domain/services/NativeViews';

/** Calls `onLoad` on mount. A test makes it fail with `fireEvent(element, 'error')`. */
function WebPage({ url, accessibilityLabel, onLoad }: WebPageProps): ReactNode {
  const [reportLoad] = useState(() => onLoad);
  useEffect(() => reportLoad(), [reportLoad]);
  return (
    <View role="region" aria-label={accessibilityLabel} style={styles.page}>
      <Text style={styles.pageText}>{url}</Text>
    </View>
  );
}

function VideoPlayer({ videoId, height, ...pageProps }: VideoPlayerProps): ReactNode {
  return (
    <View style={{ height }}>
      <WebPage url={`https://youtu.be/${videoId}`} {...pageProps} />
    </View>
  );
}

function ImageGallery({ images, initialIndex }: ImageGalleryProps): ReactNode {
  const image = images[initialIndex];
  return (
    <Image
      accessible
      aria-label={image?.name}
      source={{ uri: image?.url }}
      resizeMode="contain"
      style={styles.image}
    />
  );
}

export interface DateTimeInputProps extends Pick<DateTimeDialogProps, 'mode'> {
  label: string;
  text: string;
  onChange: (text: string) => void;
}

function DateTimeTextInput({ label, text, onChange }: DateTimeInputProps): ReactNode {
  return <TextInput aria-label={label} value={text} onChangeText={onChange} />;
}

/** Takes the date as YYYY-MM-DD, or the time as HH:mm, in a field named "Picked value". */
export function DateTimeDialog({
  mode,
  value,
  colors,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  Input = DateTimeTextInput,
}: DateTimeDialogProps & { Input?: ComponentType<DateTimeInputProps> }): ReactNode {
  const format = mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm';
  const [text, setText] = useState(moment(value).format(format));
  const pickedValue = moment(text, format, true);
  return (
    <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
      <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <Input label="Picked value" mode={mode} text={text} onChange={setText} />
        <Button
          title={confirmLabel}
          color="#047857"
          disabled={!pickedValue.isValid()}
          onPress={() => onConfirm(pickedValue.toDate())}
        />
        <Button title={cancelLabel} color="#475569" onPress={onCancel} />
      </View>
    </View>
  );
}

export const fakeNativeViews: NativeViews = {
  WebPage,
  hasPdfRenderer: false,
  VideoPlayer,
  ImageGallery,
  DateTimeDialog,
};

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: 24, backgroundColor: '#1E293B' },
  pageText: { color: 'white', textAlign: 'center' },
  image: { flex: 1 },
  backdrop: { flex: 1, justifyContent: 'center', padding: 32 },
  dialog: { gap: 8, padding: 16, borderRadius: 12 },
});
