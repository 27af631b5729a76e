// The phone-only paths of the flowing view: onTextLayout, and onPressIn on nested text.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlowingRow } from '../../Pages/ReaderPage/FlowingRow';
import { loadSurahContent } from '../../Pages/ReaderPage/surahContent';
import { formatVerseMarker } from '../../Content/Quran/verses';

jest.mock('../../Pages/ReaderPage/VerseTagList', () => ({ VerseTagList: () => null }));
jest.mock('../../Theme/fonts', () => ({ FONT_FAMILY: {} }));

async function renderRow() {
  const content = await loadSurahContent(112, 'none', false);
  const handlers = { onPressIn: jest.fn(), onSelect: jest.fn(), onVerseLayout: jest.fn() };
  render(<FlowingRow surah={112} firstVerse={1} lastVerse={4} content={content} {...handlers} />);
  return { ...handlers, verseTexts: content.verses.map(({ text, number }) => text + formatVerseMarker(number)) };
}

test('onTextLayout reports the bounds of each verse', async () => {
  const { onVerseLayout, verseTexts } = await renderRow();
  const lines = [
    { text: verseTexts.slice(0, 3).join(' '), y: 0, height: 55 },
    { text: verseTexts[3], y: 55, height: 55 },
  ];
  fireEvent(screen.getByTestId('verse-112-1'), 'textLayout', { nativeEvent: { lines } });
  expect(onVerseLayout).toHaveBeenCalledWith(1, [
    { verse: 1, top: 0, bottom: 55 },
    { verse: 2, top: 0, bottom: 55 },
    { verse: 3, top: 0, bottom: 55 },
    { verse: 4, top: 55, bottom: 110 },
  ]);
});

test('onPressIn reports the pressed verse', async () => {
  const { onPressIn } = await renderRow();
  fireEvent(screen.getByTestId('verse-112-3'), 'pressIn');
  expect(onPressIn).toHaveBeenCalledWith(3);
});
