// Edits the note of a bookmark, or deletes the bookmark.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatVerseLabel } from '../../Language/quranLabels';
import { useAppDispatch } from '../../Redux/hooks';
import { bookmarkSaved } from '../../Redux/slices/quran';
import { isNoteTooLong, MAX_NOTE_LENGTH, type Bookmark } from '../../Rules/quran/bookmarks';
import { useDeleteBookmark } from '../Hooks/useDeleteBookmark';
import { AppText } from './AppText';
import { Button } from './Button';
import { CapsuleModal } from './CapsuleModal';
import { TextField } from './TextField';

interface Props {
  bookmark: Bookmark;
  onClose: () => void;
}

export function BookmarkModal({ bookmark, onClose }: Props) {
  const dispatch = useAppDispatch();
  const deleteBookmark = useDeleteBookmark();
  const locale = useLocale();
  const { t } = locale;
  const [noteInput, setNoteInput] = useState(bookmark.note ?? '');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const note = noteInput.trim() || null;
  const isTooLong = isNoteTooLong(noteInput);

  function handleSave() {
    dispatch(bookmarkSaved({ ...bookmark, note }));
    onClose();
  }

  function handleDelete() {
    deleteBookmark(bookmark);
    onClose();
  }

  // Both branches render one CapsuleModal, so the native modal stays presented while its content changes.
  if (isConfirmingDiscard) {
    return (
      <CapsuleModal
        title={t('quran.bookmarks.discardTitle')}
        onClose={() => setIsConfirmingDiscard(false)}
        action={{ label: t('quran.bookmarks.discard'), onPress: onClose, isDestructive: true }}
      >
        <AppText align="center">{t('quran.bookmarks.discardMessage')}</AppText>
      </CapsuleModal>
    );
  }

  return (
    <CapsuleModal
      title={formatVerseLabel(bookmark, locale)}
      onClose={note === bookmark.note ? onClose : () => setIsConfirmingDiscard(true)}
      action={{ label: t('common.save'), onPress: handleSave, isDisabled: isTooLong }}
    >
      <TextField
        testID="bookmark-note"
        multiline
        label={t('quran.bookmarks.note')}
        value={noteInput}
        onChangeText={setNoteInput}
        error={isTooLong ? t('quran.bookmarks.noteTooLong', { limit: MAX_NOTE_LENGTH }) : undefined}
        style={styles.input}
      />
      <Button kind="danger" icon="trash-can-outline" label={t('quran.bookmarks.delete')} onPress={handleDelete} />
    </CapsuleModal>
  );
}

const styles = StyleSheet.create({
  input: { height: 120, textAlignVertical: 'top' },
});
