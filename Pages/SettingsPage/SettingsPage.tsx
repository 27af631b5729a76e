// Settings, under a live preview: text size, theme, colour, language, consent and data reset.
import { useState } from 'react';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { resetData } from '../../Redux/persistence';
import { preferencesChanged } from '../../Redux/slices/preferences';
import type { StackPageProps } from '../../routes';
import { THEME_CHOICES } from '../../Rules/preferences';
import { AppText } from '../Components/AppText';
import { Button } from '../Components/Button';
import { Card } from '../Components/Card';
import { ConfirmModal } from '../Components/ConfirmModal';
import { LanguagePicker } from '../Components/LanguagePicker';
import { ListRow } from '../Components/ListRow';
import { ScrollContent } from '../Components/ScrollContent';
import { SegmentedControl } from '../Components/SegmentedControl';
import { SheetScreen } from '../Components/SheetScreen';
import { SwitchRow } from '../Components/SwitchRow';
import { AccentPicker } from './AccentPicker';
import { FontScaleCard } from '../Components/FontScaleCard';
import { VersePreview } from './VersePreview';

export function SettingsPage({ navigation }: StackPageProps<'Settings'>) {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  const preferences = useAppSelector((state) => state.preferences);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const themeOptions = THEME_CHOICES.map((value) => ({ value, label: t(`more.settings.themes.${value}`) }));

  return (
    <SheetScreen title={t('more.rows.Settings.title')}>
      <ScrollContent>
        <VersePreview />
        <FontScaleCard
          value={preferences.fontScale}
          onChange={(fontScale) => dispatch(preferencesChanged({ fontScale }))}
        />
        <Card>
          <AppText>{t('more.settings.theme')}</AppText>
          <SegmentedControl
            label={t('more.settings.theme')}
            options={themeOptions}
            value={preferences.theme}
            onChange={(theme) => dispatch(preferencesChanged({ theme }))}
          />
        </Card>
        <Card>
          <AppText>{t('more.settings.accent')}</AppText>
          <AccentPicker value={preferences.accent} onChange={(accent) => dispatch(preferencesChanged({ accent }))} />
        </Card>
        <Card>
          <AppText>{t('more.settings.language')}</AppText>
          <LanguagePicker />
        </Card>
        <ListRow
          shape="card"
          title={t('more.settings.prayer')}
          subtitle={t('more.settings.prayerDetail')}
          onPress={() => navigation.navigate('PrayerSettings')}
        />
        <SwitchRow
          testID="consent-switch"
          title={t('more.settings.consent')}
          subtitle={t('more.settings.consentDetail')}
          value={preferences.hasRemoteConsent}
          onChange={(hasRemoteConsent) => dispatch(preferencesChanged({ hasRemoteConsent }))}
        />
        <Button kind="danger" label={t('more.settings.reset')} onPress={() => setIsConfirmingReset(true)} />
      </ScrollContent>
      {isConfirmingReset && (
        <ConfirmModal
          title={t('more.settings.resetTitle')}
          message={t('more.settings.resetWarning')}
          confirmLabel={t('more.settings.resetConfirm')}
          onConfirm={() => void dispatch(resetData())}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </SheetScreen>
  );
}
