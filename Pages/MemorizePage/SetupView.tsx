// The first step: choose the verses, read them over, then practise or record.
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatVerseMarker } from '../../Content/Quran/verses';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useServices } from '../../Redux/hooks';
import { recordingRequested, type AbortReason } from '../../Redux/slices/memorization';
import type { VerseSpellings } from '../../Rules/memorization/expectedWords';
import { sliceVerses, type RangeRequest } from '../../Rules/memorization/range';
import type { VerseRange } from '../../Rules/quran/verseReference';
import { VerseText } from '../Components/AppText';
import { ConsentModal } from '../Components/ConsentModal';
import { FramedPage } from '../Components/FramedPage';
import { Notice } from '../Components/Notice';
import { RemoteNotice } from '../Components/RemoteNotice';
import { useRemoteAvailability } from '../Hooks/useRemoteAvailability';
import { ActionBar } from './ActionBar';
import { DurationNotice } from './DurationNotice';
import { FooterNote } from './FooterNote';
import { PlayableVerse } from './PlayableVerse';
import { RangePicker } from './RangePicker';

interface Props {
  range: VerseRange;
  surahVerses: VerseSpellings[];
  abortReason?: AbortReason;
  onChangeRange: (range: RangeRequest) => void;
  onPractice: () => void;
}

export function SetupView({ range, surahVerses, abortReason, onChangeRange, onPractice }: Props) {
  const { t } = useLocale();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const { unavailableReason, hasConsent, recheckAvailability } = useRemoteAvailability('transcribe');
  const [isConsentOpen, setIsConsentOpen] = useState(false);

  function startRecording() {
    dispatch(recordingRequested(range));
  }

  function renderNotice() {
    if (unavailableReason)
      return <RemoteNotice feature="transcribe" reason={unavailableReason} onRetry={recheckAvailability} />;
    if (!abortReason) return <DurationNotice range={range} surahVerses={surahVerses} onChangeRange={onChangeRange} />;
    const settingsAction = { label: t('common.openSettings'), onPress: () => device.openSettings() };
    return (
      <Notice
        testID={`memorize-${abortReason}`}
        icon="microphone-off"
        message={t(`memorization.aborted.${abortReason}`)}
        action={abortReason === 'microphoneDenied' ? settingsAction : undefined}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <RangePicker range={range} onChange={onChangeRange} />
        {renderNotice()}
      </View>
      <FramedPage>
        <FlashList
          key={range.fromVerse}
          data={sliceVerses(surahVerses, range)}
          keyExtractor={({ number }) => String(number)}
          contentContainerStyle={styles.verses}
          ListFooterComponent={<FooterNote message={t('memorization.setupNote')} />}
          renderItem={({ item: { number, uthmani } }) => (
            <PlayableVerse reference={{ surah: range.surah, verse: number }} description={uthmani}>
              <VerseText align="center">{uthmani + formatVerseMarker(number)}</VerseText>
            </PlayableVerse>
          )}
        />
      </FramedPage>
      <ActionBar
        secondary={{
          testID: 'memorize-practice',
          icon: 'eye-off-outline',
          label: t('memorization.practice.start'),
          onPress: onPractice,
        }}
        primary={{
          testID: 'memorize-record',
          icon: 'microphone',
          label: t('memorization.record'),
          disabled: unavailableReason !== null,
          onPress: hasConsent ? startRecording : () => setIsConsentOpen(true),
        }}
      />
      {isConsentOpen && <ConsentModal onAgree={startRecording} onClose={() => setIsConsentOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: 12, paddingTop: 12 },
  verses: { paddingVertical: 12 },
});
