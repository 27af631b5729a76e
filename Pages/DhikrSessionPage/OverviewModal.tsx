// Every card of the session with its count so far. Choosing one goes to it.
import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { DhikrItem } from '../../Content/Adhkar/types';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { selectSessionProgress } from '../../Redux/slices/adhkar';
import { showCard } from '../../Redux/thunks/adhkar';
import { getRemainingCount } from '../../Rules/adhkar/progress';
import { CARD_RADIUS } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText, ArabicText } from '../Components/AppText';
import { CapsuleModal } from '../Components/CapsuleModal';
import { Icon } from '../Components/Icon';
import { StarBadge } from '../Components/StarBadge';
import { Touchable } from '../Components/Touchable';

interface RowProps {
  item: DhikrItem;
  isCurrent: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** Truncating by width could end a line at "there is no god", so a row shows a whole clause. */
function getOpeningClause(text: string): string {
  return text.replace(/[،,.].*/, '…');
}

function OverviewRow({ item, isCurrent, onPress, onLayout }: RowProps) {
  const { t, language } = useLocale();
  const colors = useColors();
  const remaining = useAppSelector((state) => getRemainingCount(item, selectSessionProgress(state)));
  const { text } = item;
  return (
    <Touchable
      testID={`overview-${item.order}`}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.row, { backgroundColor: colors.card, borderColor: isCurrent ? colors.accent : colors.card }]}
    >
      <StarBadge number={item.order} size={38} />
      <View style={styles.texts}>
        {'verses' in text ? (
          <AppText variant="label">{text.title[language]}</AppText>
        ) : (
          <ArabicText size={18} isScaled={false} align="start">
            {getOpeningClause(text.arabic)}
          </ArabicText>
        )}
        {'transliteration' in text && language === 'en' && (
          <AppText variant="caption" tone="mutedText">
            {getOpeningClause(text.transliteration)}
          </AppText>
        )}
      </View>
      <View style={styles.status}>
        {remaining === 0 && <Icon name="check-circle" size={18} tone="accent" />}
        <AppText variant="caption" tone="mutedText">
          {t('adhkar.fraction', { done: item.repeat - remaining, total: item.repeat })}
        </AppText>
      </View>
    </Touchable>
  );
}

interface Props {
  items: DhikrItem[];
  cardIndex: number | null;
  onClose: () => void;
}

export function OverviewModal({ items, cardIndex, onClose }: Props) {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const scrollView = useRef<ScrollView>(null);

  function scrollToRow({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scrollView.current?.scrollTo({ y: Math.max(0, layout.y - layout.height), animated: false });
  }

  function handleSelect(index: number) {
    dispatch(showCard(index));
    onClose();
  }

  return (
    <CapsuleModal title={t('adhkar.session.overview')} onClose={onClose} hasOwnScroll>
      <ScrollView ref={scrollView} contentContainerStyle={styles.list}>
        {items.map((item, index) => (
          <OverviewRow
            key={item.id}
            item={item}
            isCurrent={index === cardIndex}
            onPress={() => handleSelect(index)}
            onLayout={index === cardIndex ? scrollToRow : undefined}
          />
        ))}
      </ScrollView>
    </CapsuleModal>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: CARD_RADIUS,
  },
  texts: { flex: 1 },
  status: { alignItems: 'center' },
});
