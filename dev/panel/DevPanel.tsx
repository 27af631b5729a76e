// The control panel of the dev entry, closed until its handle on the screen's edge is pressed.
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { LeftToRightOnWeb } from '../../Pages/Components/LeftToRightOnWeb';
import { AlertsSection } from './AlertsSection';
import { ClockSection } from './ClockSection';
import { CompassSection } from './CompassSection';
import { DeviceSection } from './DeviceSection';
import { HistorySection } from './HistorySection';
import { LocationSection } from './LocationSection';
import { MicrophoneSection } from './MicrophoneSection';
import { RemoteSection } from './RemoteSection';

export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <LeftToRightOnWeb testID="dev-panel" style={styles.overlay}>
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text style={styles.handleText}>{isOpen ? 'close' : 'dev'}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.sections}>
          <ClockSection />
          <LocationSection />
          <DeviceSection />
          <CompassSection />
          <RemoteSection />
          <MicrophoneSection />
          <HistorySection />
          <AlertsSection />
        </ScrollView>
      )}
    </LeftToRightOnWeb>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    width: '100%',
    maxHeight: '70%',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  handle: { paddingHorizontal: 12, borderBottomLeftRadius: 8, borderBottomRightRadius: 8, backgroundColor: '#222222' },
  handleText: { color: '#FFFFFF', fontSize: 10, lineHeight: 14 },
  panel: { width: 340, borderRadius: 12, backgroundColor: '#222222' },
  sections: { padding: 12, gap: 14 },
});
