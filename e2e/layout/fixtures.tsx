import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { ScrollView, StyleSheet, Switch, Text, TextInput, View } from 'react-native';

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', rowGap: 0 },
  tile: { width: 300, height: 40 },
});

const fixtures = {
  // In a parent with only a `maxHeight`, `flex: 1` gives the content's height in CSS, and 0 in Yoga.
  collapsedBox: (
    <ScrollView>
      <View style={{ maxHeight: 100 }}>
        <View aria-label="Target" style={{ flex: 1 }}>
          <View style={styles.tile} />
        </View>
      </View>
    </ScrollView>
  ),
  marginInWrappingRow: (
    <View style={styles.wrappingRow}>
      <View aria-label="Target" style={[styles.tile, { marginTop: 12 }]} />
    </View>
  ),
  unequalMinWidths: (
    <View style={[styles.row, styles.tile]}>
      <View aria-label="Target" style={{ flex: 1, minWidth: 44 }} />
      <View style={{ flex: 1 }} />
    </View>
  ),
  wrappedText: (
    <View style={[styles.row, { padding: 16, gap: 8, alignItems: 'center' }]}>
      <svg width={24} height={24} />
      <Text style={{ flex: 1, padding: 4 }}>{'Lorem ipsum dolor sit amet. '.repeat(5)}</Text>
    </View>
  ),
  transform: <View style={[styles.tile, { transform: [{ translateY: 48 }] }]} />,
  scrolledContent: (
    <ScrollView ref={view => view?.scrollTo({ y: 200, animated: false })} stickyHeaderIndices={[0]}>
      <View style={styles.tile} />
      <View style={{ height: 2000 }} />
    </ScrollView>
  ),
  inlineGap: (
    <View style={[styles.wrappingRow, { gap: 8 }]}>
      <View style={styles.tile} />
      <View style={styles.tile} />
    </View>
  ),
  baselineAlignment: (
    <View style={[styles.row, { alignItems: 'baseline' }]}>
      <Text style={{ fontSize: 40 }}>Large</Text>
      <Text>Small</Text>
    </View>
  ),
  nativeControls: (
    <View style={styles.row}>
      <TextInput multiline defaultValue={'One\nTwo\nThree'} />
      <Switch />
    </View>
  ),
  empty: null,
};

export type FixtureName = keyof typeof fixtures;

/** Renders a fixture for the layout check's own tests, in a container like the preview's. */
export function renderFixture(name: FixtureName): void {
  const container = Object.assign(document.createElement('main'), { id: 'app' });
  document.body.append(container);
  const screen = <View style={{ width: 390, height: 600 }}>{fixtures[name]}</View>;
  flushSync(() => createRoot(container).render(screen));
}
