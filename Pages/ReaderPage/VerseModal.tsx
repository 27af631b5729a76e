// Shows the tafsir or bookmark modal that a verse's action bar requested.
import type { Bookmark } from '../../Rules/quran/bookmarks';
import type { VerseReference } from '../../Rules/quran/verseReference';
import { BookmarkModal } from '../Components/BookmarkModal';
import { TafsirModal } from './TafsirModal';

export type VerseModalRequest =
  { kind: 'tafsir'; reference: VerseReference } | { kind: 'bookmark'; bookmark: Bookmark };

interface Props {
  request: VerseModalRequest;
  onClose: () => void;
}

export function VerseModal({ request, onClose }: Props) {
  return request.kind === 'tafsir' ? (
    <TafsirModal {...request.reference} onClose={onClose} />
  ) : (
    <BookmarkModal bookmark={request.bookmark} onClose={onClose} />
  );
}
