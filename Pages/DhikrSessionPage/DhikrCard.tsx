// A dhikr's scrolling text above its counter. A tap anywhere counts; a scroll or a swipe does not.
import { memo, useRef } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { LinearGradient } from 'expo-linear-gradient';
import type { DhikrItem } from '../../Content/Adhkar/types';
import { useAppDispatch } from '../../Redux/hooks';
import { countCard } from '../../Redux/thunks/adhkar';
import { useColors } from '../../Theme/ThemeProvider';
import { FramedPage } from '../Components/FramedPage';
import { ScrollContent } from '../Components/ScrollContent';
import { CardCounter } from './CardCounter';
import { DhikrText } from './DhikrText';
import { EvidenceCard } from './EvidenceCard';

interface Props {
  item: DhikrItem;
}

/** A press that ends further than this from where it began, in dp, is a swipe. */
const MAX_TAP_DISTANCE = 24;
const FADE_HEIGHT = 24;

export const DhikrCard = memo(function DhikrCard({ item }: Props) {
  const dispatch = useAppDispatch();
  const { background } = useColors();
  const pressOrigin = useRef({ pageX: 0, pageY: 0 });

  function handlePressIn({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    pressOrigin.current = { pageX, pageY };
  }

  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const distance = Math.hypot(pageX - pressOrigin.current.pageX, pageY - pressOrigin.current.pageY);
    if (distance > MAX_TAP_DISTANCE) return;
    dispatch(countCard());
  }

  return (
    <FramedPage testID="dhikr-card" style={styles.frame}>
      <ScrollContent key={item.id} contentContainerStyle={styles.scrollContent}>
        {/* Screen readers read the text here and count with the counter's own button. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPressIn={handlePressIn}
          onPress={handlePress}
          style={styles.textArea}
        >
          <DhikrText text={item.text} />
          <EvidenceCard evidence={item.evidence} />
        </Pressable>
      </ScrollContent>
      <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />
      <CardCounter card={item} />
    </FramedPage>
  );
});

const styles = StyleSheet.create({
  frame: { marginTop: 8, marginBottom: 0 },
  scrollContent: { padding: 0 },
  textArea: {
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: 18,
    paddingTop: 14,
    paddingBottom: FADE_HEIGHT,
    userSelect: 'none',
  },
  fade: { height: FADE_HEIGHT, marginTop: -FADE_HEIGHT, pointerEvents: 'none' },
});
