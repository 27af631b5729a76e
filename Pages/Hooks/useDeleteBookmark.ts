// Deletes a bookmark and offers to undo the deletion.
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch } from '../../Redux/hooks';
import { bookmarkDeleted, bookmarkSaved } from '../../Redux/slices/quran';
import type { Bookmark } from '../../Rules/quran/bookmarks';
import { showToast } from '../Components/Toast';

export function useDeleteBookmark(): (bookmark: Bookmark) => void {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  return (bookmark) => {
    dispatch(bookmarkDeleted({ id: bookmark.id }));
    showToast(t('quran.bookmarks.deleted'), {
      label: t('common.undo'),
      onPress: () => dispatch(bookmarkSaved(bookmark)),
    });
  };
}
