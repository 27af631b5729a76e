// The location, method, Asr school, high-latitude rule, adjustments and Hijri date.
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { prayerSettingsChanged } from '../../Redux/slices/prayer';
import type { StackPageProps } from '../../routes';
import { getCountryConvention, resolveConvention } from '../../Rules/prayer/settings';
import type { PrayerSettings } from '../../Rules/prayer/types';
import { ListRow } from '../Components/ListRow';
import { LocationRow } from '../Components/LocationRow';
import { ScrollContent } from '../Components/ScrollContent';
import { SheetScreen } from '../Components/SheetScreen';
import { SwitchRow } from '../Components/SwitchRow';
import { CustomAngleFields } from './CustomAngleFields';
import { HijriOffsetCard } from './HijriOffsetCard';
import { PresetSelectRow } from './PresetSelectRow';
import { getAsrSchoolOptions, getHighLatitudeRuleOptions, getMethodOptions } from './settingOptions';

export function PrayerSettingsPage({ navigation }: StackPageProps<'PrayerSettings'>) {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  const settings = useAppSelector((state) => state.prayer.settings);
  const countryCode = useAppSelector((state) => state.prayer.location?.countryCode ?? '');
  const preset = getCountryConvention(countryCode);
  const activeMethod = resolveConvention(countryCode, settings).method;
  const changeSettings = (changes: Partial<PrayerSettings>) => dispatch(prayerSettingsChanged(changes));

  return (
    <SheetScreen title={t('prayer.settings.title')}>
      <ScrollContent>
        <LocationRow onPress={() => navigation.navigate('Location')} />
        <PresetSelectRow
          testID="method-select"
          title={t('prayer.settings.method')}
          options={getMethodOptions(t, settings.customAngles)}
          presetValue={preset.method}
          value={settings.method}
          onChange={(method) => changeSettings({ method })}
        />
        {activeMethod === 'Custom' && (
          <CustomAngleFields
            angles={settings.customAngles}
            onChange={(customAngles) => changeSettings({ customAngles })}
          />
        )}
        {activeMethod === 'UmmAlQura' && (
          <SwitchRow
            testID="ramadan-isha-switch"
            title={t('prayer.settings.ramadanIsha')}
            subtitle={t('prayer.settings.ramadanIshaDetail')}
            value={settings.isRamadanIshaEnabled}
            onChange={(isRamadanIshaEnabled) => changeSettings({ isRamadanIshaEnabled })}
          />
        )}
        <PresetSelectRow
          testID="asr-select"
          title={t('prayer.settings.asrSchool')}
          options={getAsrSchoolOptions(t)}
          presetValue={preset.asrSchool}
          value={settings.asrSchool}
          onChange={(asrSchool) => changeSettings({ asrSchool })}
        />
        {/* The Moonsighting Committee's method includes its own high-latitude rule. */}
        {activeMethod !== 'Moonsighting' && (
          <PresetSelectRow
            testID="high-latitude-select"
            title={t('prayer.settings.highLatitudeRule')}
            options={getHighLatitudeRuleOptions(t)}
            presetValue={preset.highLatitudeRule}
            value={settings.highLatitudeRule}
            onChange={(highLatitudeRule) => changeSettings({ highLatitudeRule })}
          />
        )}
        <ListRow
          testID="open-adjustments"
          shape="card"
          title={t('prayer.adjustments.title')}
          subtitle={t('prayer.adjustments.detail')}
          onPress={() => navigation.navigate('PrayerAdjustments')}
        />
        <HijriOffsetCard
          offsetDays={settings.hijriOffsetDays}
          onChange={(hijriOffsetDays) => changeSettings({ hijriOffsetDays })}
        />
      </ScrollContent>
    </SheetScreen>
  );
}
