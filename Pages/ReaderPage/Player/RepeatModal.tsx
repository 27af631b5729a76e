// Chooses what repeats (each verse, a range or the surah) and how many times.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSurah } from '../../../Content/Quran/surahs';
import { useLocale } from '../../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../../Redux/hooks';
import { recitationRequested, recitationSettingsChanged, repeatChanged } from '../../../Redux/slices/recitation';
import type { Repeat } from '../../../Rules/recitation/playlist';
import { REPEAT_COUNTS } from '../../../Rules/recitation/settings';
import { parseVerseRange, type VerseRangeError } from '../../../Rules/recitation/verseRange';
import { AppText } from '../../Components/AppText';
import { CapsuleModal } from '../../Components/CapsuleModal';
import { SegmentedControl } from '../../Components/SegmentedControl';
import { SwitchRow } from '../../Components/SwitchRow';
import { TextField } from '../../Components/TextField';

const REPEAT_MODES = ['off', 'verse', 'range', 'surah'] as const;
const RANGE_FIELDS = ['fromVerse', 'toVerse'] as const;
const DEFAULT_RANGE_LENGTH = 5;

interface Props {
  surah: number;
  /** The first verse of the suggested range. */
  verse: number;
  repeat: Repeat;
  onClose: () => void;
}

export function RepeatModal({ surah, verse, repeat, onClose }: Props) {
  const dispatch = useAppDispatch();
  const { t, formatDigits } = useLocale();
  const storedSettings = useAppSelector((state) => state.recitation.settings);
  const suggestedRange = {
    fromVerse: verse,
    toVerse: Math.min(verse + DEFAULT_RANGE_LENGTH - 1, getSurah(surah).verseCount),
  };
  const { fromVerse, toVerse } = repeat.mode === 'range' ? repeat.range : suggestedRange;

  const [mode, setMode] = useState(repeat.mode);
  const [settings, setSettings] = useState(storedSettings);
  const [rangeTexts, setRangeTexts] = useState({ fromVerse: formatDigits(fromVerse), toVerse: formatDigits(toVerse) });
  const [rangeError, setRangeError] = useState<VerseRangeError>();

  function applyRepeat() {
    if (mode === 'range') {
      const { range, error } = parseVerseRange(surah, rangeTexts.fromVerse, rangeTexts.toVerse);
      setRangeError(error);
      if (!range) return;
      dispatch(repeatChanged({ mode, range }));
      dispatch(recitationRequested({ surah, verse: range.fromVerse }));
    } else {
      dispatch(repeatChanged({ mode }));
    }
    dispatch(recitationSettingsChanged(settings));
    onClose();
  }

  return (
    <CapsuleModal
      title={t('recitation.repeat.title')}
      onClose={onClose}
      action={{ label: t(mode === 'range' ? 'recitation.play' : 'recitation.repeat.apply'), onPress: applyRepeat }}
    >
      <SegmentedControl
        label={t('recitation.repeat.title')}
        options={REPEAT_MODES.map((value) => ({ value, label: t(`recitation.repeat.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <AppText variant="caption" tone="mutedText" align="center">
        {t(`recitation.repeat.hints.${mode}`)}
      </AppText>
      {mode === 'range' && (
        <View style={styles.rangeFields}>
          {RANGE_FIELDS.map((field) => (
            <TextField
              key={field}
              label={t(`recitation.repeat.${field}`)}
              inputMode="numeric"
              selectTextOnFocus
              value={rangeTexts[field]}
              onChangeText={(text) => setRangeTexts({ ...rangeTexts, [field]: text })}
              error={rangeError?.field === field ? t('recitation.repeat.verseError', { ...rangeError }) : undefined}
              containerStyle={styles.rangeField}
            />
          ))}
        </View>
      )}
      {mode !== 'off' && (
        <View style={styles.countField}>
          <AppText variant="caption" tone="mutedText">
            {t('recitation.repeat.count')}
          </AppText>
          <SegmentedControl
            label={t('recitation.repeat.count')}
            options={REPEAT_COUNTS.map((count) => ({ value: count ?? Infinity, label: formatDigits(count ?? '∞') }))}
            value={settings.repeatCount ?? Infinity}
            onChange={(count) => setSettings({ ...settings, repeatCount: count === Infinity ? null : count })}
          />
        </View>
      )}
      {mode !== 'range' && (
        <SwitchRow
          title={t('recitation.repeat.continueToNextSurah')}
          value={settings.continuesToNextSurah}
          onChange={(continuesToNextSurah) => setSettings({ ...settings, continuesToNextSurah })}
        />
      )}
    </CapsuleModal>
  );
}

const styles = StyleSheet.create({
  rangeFields: { flexDirection: 'row', gap: 12 },
  rangeField: { flex: 1 },
  countField: { gap: 4 },
});
