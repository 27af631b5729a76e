// Switches the interface's language at once.
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch } from '../../Redux/hooks';
import { preferencesChanged } from '../../Redux/slices/preferences';
import { SegmentedControl } from './SegmentedControl';

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_OPTIONS = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
] as const;

export function LanguagePicker() {
  const dispatch = useAppDispatch();
  const { t, language } = useLocale();
  return (
    <SegmentedControl
      label={t('more.settings.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(value) => dispatch(preferencesChanged({ language: value }))}
    />
  );
}
