// The bookmarks in Quran order.
import { useState } from 'react';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppSelector } from '../../Redux/hooks';
import { selectBookmarks } from '../../Redux/slices/quran';
import type { Bookmark } from '../../Rules/quran/bookmarks';
import { BookmarkModal } from '../Components/BookmarkModal';
import { EmptyState } from '../Components/EmptyState';
import { BookmarkRow } from './BookmarkRow';
import { IndexList } from './IndexList';

export function BookmarkList() {
  const { t } = useLocale();
  const bookmarks = useAppSelector(selectBookmarks);
  const [editedBookmark, setEditedBookmark] = useState<Bookmark | null>(null);

  if (bookmarks.length === 0) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('quran.bookmarks.emptyTitle')}
        message={t('quran.bookmarks.empty')}
      />
    );
  }

  return (
    <>
      <IndexList
        data={bookmarks}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BookmarkRow bookmark={item} onEdit={setEditedBookmark} />}
      />
      {editedBookmark && <BookmarkModal bookmark={editedBookmark} onClose={() => setEditedBookmark(null)} />}
    </>
  );
}
