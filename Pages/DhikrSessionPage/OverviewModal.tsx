// Every card of the session with its count so far. Choosing one goes to it.
import { StyleSheet, View } from 'react-native';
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
}

function OverviewRow({ item, isCurrent, onPress }: RowProps) {
  const { t, language } = useLocale();
  const colors = useColors();
  const remaining = useAppSelector((state) => getRemainingCount(item, selectSessionProgress(state)));
  const { text } = item;
  return (
    <Touchable
      testID={`overview-${item.order}`}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.card, borderColor: isCurrent ? colors.accent : colors.card }]}
    >
      <StarBadge number={item.order} size={38} />
      <View style={styles.texts}>
        {'verses' in text ? (
          <AppText variant="label">{text.title[language]}</AppText>
        ) : (
          <ArabicText size={18} isScaled={false} align="start" numberOfLines={1}>
            {text.arabic}
          </ArabicText>
        )}
        {'translation' in text && language === 'en' && (
          <AppText variant="caption" tone="mutedText" numberOfLines={1}>
            {text.translation}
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

  function handleSelect(index: number) {
    dispatch(showCard(index));
    onClose();
  }

  return (
    <CapsuleModal title={t('adhkar.session.overview')} onClose={onClose}>
      <View style={styles.list}>
        {items.map((item, index) => (
          <OverviewRow key={item.id} item={item} isCurrent={index === cardIndex} onPress={() => handleSelect(index)} />
        ))}
      </View>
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
