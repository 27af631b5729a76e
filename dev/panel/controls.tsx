// The plain controls that the dev panel's sections are built from.
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

export function PanelText({ children }: { children: ReactNode }) {
  return <Text style={[styles.text, styles.fullWidth]}>{children}</Text>;
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function PanelButton({ label, isSelected, onPress }: PanelButtonProps) {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.control, isSelected && styles.selected]}>
      <Text style={styles.text}>{isSelected ? `✓ ${label}` : label}</Text>
    </Pressable>
  );
}

interface PanelChoiceProps<Value> {
  values: readonly Value[];
  initialValue: Value;
  onChange: (value: Value) => void;
}

export function PanelChoice<Value extends string>({ values, initialValue, onChange }: PanelChoiceProps<Value>) {
  const [selectedValue, setSelectedValue] = useState(initialValue);

  function selectValue(value: Value) {
    setSelectedValue(value);
    onChange(value);
  }

  return values.map((value) => (
    <PanelButton key={value} label={value} isSelected={value === selectedValue} onPress={() => selectValue(value)} />
  ));
}

export function PanelInput({ label, onSubmit }: { label: string; onSubmit: (text: string) => void }) {
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor="#B5B5B5"
      onSubmitEditing={(event) => onSubmit(event.nativeEvent.text)}
      style={[styles.control, styles.text, styles.fullWidth]}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { color: '#F3D48B', fontSize: 13, fontWeight: '700' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  control: { paddingHorizontal: 10, paddingVertical: 8, borderRadius: 8, backgroundColor: '#3A3A3A' },
  selected: { backgroundColor: '#00696B' },
  text: { color: '#FFFFFF', fontSize: 13 },
  fullWidth: { width: '100%' },
});
