// The reader's view, text size, translation and tafsir settings.
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { preferencesChanged } from '../../Redux/slices/preferences';
import { readerSettingsChanged, selectReaderSettings, selectTranslation } from '../../Redux/slices/quran';
import { READER_VIEWS, TRANSLATION_CHOICES } from '../../Rules/quran/readerSettings';
import { AppText } from '../Components/AppText';
import { CapsuleModal } from '../Components/CapsuleModal';
import { FontScaleCard } from '../Components/FontScaleCard';
import { SegmentedControl } from '../Components/SegmentedControl';
import { SwitchRow } from '../Components/SwitchRow';

interface Props {
  onClose: () => void;
}

export function ReaderOptionsModal({ onClose }: Props) {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  const settings = useAppSelector(selectReaderSettings);
  const selectedTranslation = useAppSelector(selectTranslation);
  const selectedFontScale = useAppSelector((state) => state.preferences.fontScale);

  return (
    <CapsuleModal title={t('quran.options.title')} onClose={onClose}>
      <SegmentedControl
        label={t('quran.options.view')}
        options={READER_VIEWS.map((value) => ({ value, label: t(`quran.options.views.${value}`) }))}
        value={settings.view}
        onChange={(view) => dispatch(readerSettingsChanged({ view }))}
      />
      <FontScaleCard value={selectedFontScale} onChange={(fontScale) => dispatch(preferencesChanged({ fontScale }))} />
      {settings.view === 'verses' && (
        <>
          <AppText>{t('quran.options.translation')}</AppText>
          <SegmentedControl
            label={t('quran.options.translation')}
            options={TRANSLATION_CHOICES.map((value) => ({ value, label: t(`quran.options.translations.${value}`) }))}
            value={selectedTranslation}
            onChange={(translation) => dispatch(readerSettingsChanged({ translation }))}
          />
          <SwitchRow
            title={t('quran.options.showTafsir')}
            subtitle={t('quran.tafsir.source')}
            value={settings.isTafsirVisible}
            onChange={(isTafsirVisible) => dispatch(readerSettingsChanged({ isTafsirVisible }))}
          />
        </>
      )}
    </CapsuleModal>
  );
}
