// The props that the shared controls pass to native views, where a browser needs different ones.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nManager, Platform } from 'react-native';
import { createLocale } from '../../Language/locale';
import { LocaleProvider } from '../../Language/LocaleProvider';
import { AppSlider } from '../../Pages/Components/AppSlider';
import { AppText } from '../../Pages/Components/AppText';
import { SwitchRow } from '../../Pages/Components/SwitchRow';
import type { Language } from '../../Rules/preferences';

jest.mock('../../Theme/fonts', () => ({ FONT_FAMILY: {} }));
jest.mock('@react-native-community/slider', () => 'Slider');

const SLIDER_PROPS = {
  testID: 'slider',
  label: 'Verse',
  valueText: 'Position',
  minimumValue: 1,
  maximumValue: 7,
  step: 1,
};

function renderSlider(language: Language, value: number) {
  const onValueChange = jest.fn();
  render(
    <LocaleProvider locale={createLocale(language, false)}>
      <AppSlider {...SLIDER_PROPS} value={value} onValueChange={onValueChange} />
    </LocaleProvider>,
  );
  return { onValueChange, slider: screen.getByTestId('slider') };
}

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test.each([
    ['increment', 3, 4],
    ['decrement', 3, 2],
    ['increment', 7, 7],
    ['decrement', 1, 1],
  ])('a VoiceOver %s changes the slider from %d to %d', (actionName, value, expectedValue) => {
    const { onValueChange } = renderSlider('en', value);
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(onValueChange).toHaveBeenCalledWith(expectedValue);
  });

  test.each([
    { language: 'en', isSystemRtl: false, isInverted: false },
    { language: 'en', isSystemRtl: true, isInverted: true },
    { language: 'ar', isSystemRtl: false, isInverted: true },
    { language: 'ar', isSystemRtl: true, isInverted: false },
  ] as const)('the slider runs from the start side: %j', ({ language, isSystemRtl, isInverted }) => {
    jest.replaceProperty(I18nManager, 'isRTL', isSystemRtl);
    expect(renderSlider(language, 3).slider).toHaveProp('inverted', isInverted);
  });

  test('an English title is lowered by half of the height that its line lacks', () => {
    render(<AppText variant="title">Fajr</AppText>);
    expect(screen.getByText('Fajr')).toHaveStyle({ top: 4 });
  });
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test('a slider has a native label', () => {
    expect(renderSlider('en', 3).slider).toHaveProp('accessibilityLabel', 'Verse');
  });

  test('text with aria-live is a native live region', () => {
    render(<AppText aria-live="polite">Saved</AppText>);
    expect(screen.getByText('Saved')).toHaveProp('accessibilityLiveRegion', 'polite');
  });
});

test('a switch has a native label', () => {
  render(<SwitchRow testID="switch" title="Notify me" value onChange={jest.fn()} />);
  expect(screen.getByTestId('switch')).toHaveProp('accessibilityLabel', 'Notify me');
});
