import DateTimePicker from '@react-native-community/datetimepicker';
import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DateTimeDialogProps } from '@domain/services/NativeViews';

interface HeaderButtonProps {
  label: string;
  color: string;
  onPress: () => void;
}

const maxFontScale = 1.4;

function HeaderButton({ label, color, onPress }: HeaderButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={maxFontScale} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

export function IosDateTimeDialog({
  mode,
  value,
  minValue,
  title,
  confirmLabel,
  cancelLabel,
  languageCode,
  colors,
  onConfirm,
  onCancel,
}: DateTimeDialogProps): ReactElement {
  const [selectedValue, setSelectedValue] = useState(value);
  const insets = useSafeAreaInsets();
  const titleRef = useRef<Text>(null);

  function focusTitle(): void {
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  return (
    <View style={[styles.container, { backgroundColor: colors.backdrop }]}>
      <Pressable accessible={false} style={styles.container} onPress={onCancel} />
      <View
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <HeaderButton label={cancelLabel} color={colors.primary} onPress={onCancel} />
          <Text
            ref={titleRef}
            role="heading"
            onLayout={focusTitle}
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScale}
            style={[styles.label, styles.title, { color: colors.text }]}
          >
            {title}
          </Text>
          <HeaderButton
            label={confirmLabel}
            color={colors.primary}
            onPress={() => onConfirm(selectedValue)}
          />
        </View>
        <DateTimePicker
          mode={mode}
          value={selectedValue}
          minimumDate={minValue}
          display="spinner"
          // iOS takes the clock format from the locale; both of these use 24 hours.
          locale={languageCode === 'nl' ? 'nl-NL' : 'en-GB'}
          textColor={colors.text}
          style={styles.picker}
          onValueChange={(_event, date) => setSelectedValue(date)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  sheet: { borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: 8 },
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 16 },
  pressed: { opacity: 0.6 },
  label: { fontFamily: 'Figtree-SemiBold', fontSize: 17, lineHeight: 22 },
  title: { flex: 1, textAlign: 'center' },
  picker: { alignSelf: 'center' },
});
