import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BoardStage } from '../components/board/BoardStage';
import { BoardStatusLine } from '../components/board/BoardStatusLine';
import { EmptyBoard } from '../components/board/EmptyBoard';
import { TileTools } from '../components/board/TileTools';
import { WordDialog } from '../components/board/WordDialog';
import { Button, IconButton, LoadingState, Screen, ScreenFooter } from '../components/common';
import { PhotoDeniedNotice } from '../components/photos/PhotoDeniedNotice';
import { PhotoSourceDialog } from '../components/photos/PhotoSourceDialog';
import { MAX_BOARD_ITEMS } from '../constants/limits';
import { useTheme } from '../contexts/ThemeContext';
import type { WordContent } from '../domain/board';
import {
  BOARD_LIMIT_MESSAGE,
  showBoardLimitMessage,
  useBoardEditor,
} from '../hooks/useBoardEditor';
import { useBoardShare } from '../hooks/useBoardShare';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { sizes, spacing } from '../theme';

const TITLE = 'Visionboard';

export function BoardScreen(): ReactElement {
  const { colors } = useTheme();
  const editor = useBoardEditor();
  const { items, selectedItem } = editor;
  const canvasRef = useRef<View>(null);
  const share = useBoardShare(canvasRef);
  const [isWordDialogOpen, setIsWordDialogOpen] = useState(false);
  const [isNoticeAllowed, setIsNoticeAllowed] = useState(false);
  const remainingCount = MAX_BOARD_ITEMS - (items?.length ?? 0);
  const picker = usePhotoPicker({
    remainingCount,
    limitMessage: BOARD_LIMIT_MESSAGE,
    onPicked: (photos) => editor.addItems(photos.map((photo) => ({ kind: 'image', photo }))),
  });
  // The notice about a denied permission takes room from the canvas, so it goes once work resumes.
  if (isNoticeAllowed && selectedItem) setIsNoticeAllowed(false);

  if (!items) {
    return (
      <Screen title={TITLE}>
        <LoadingState />
      </Screen>
    );
  }

  const selectedWord = selectedItem?.kind === 'word' ? selectedItem : undefined;
  const hasItems = items.length > 0;

  const handleAddWord = (): void => {
    if (remainingCount > 0) setIsWordDialogOpen(true);
    else showBoardLimitMessage();
  };

  const handleAddPhoto = (): void => {
    setIsNoticeAllowed(true);
    picker.openDialog();
  };

  const handleSubmitWord = (word: WordContent): void => {
    if (selectedWord) editor.updateItem(selectedWord.id, word);
    else editor.addItems([word]);
    setIsWordDialogOpen(false);
  };

  const shareControl = share.isSharing ? (
    <View accessible role="progressbar" aria-label="Bild wird erstellt" style={styles.busy}>
      <ActivityIndicator color={colors.primary} aria-hidden />
    </View>
  ) : (
    <IconButton icon="share-outline" label="Als Bild teilen" onPress={share.requestShare} />
  );

  return (
    <Screen title={TITLE} right={hasItems && shareControl} scrollable={false}>
      {isNoticeAllowed && picker.deniedSource && (
        <View style={styles.notice}>
          <PhotoDeniedNotice picker={picker} reassurance="Wörter kannst du trotzdem anheften." />
        </View>
      )}
      {hasItems ? (
        <BoardStage
          items={items}
          selectedId={share.isSharing ? undefined : selectedItem?.id}
          captureRef={canvasRef}
          onSelect={editor.selectItem}
          onTransformEnd={(id, transform) => {
            editor.updateItem(id, transform);
            editor.selectItem(id);
          }}
          onImageLoadChange={share.onImageLoadChange}
        />
      ) : (
        <EmptyBoard onAdd={(word) => editor.addItems([word])} />
      )}
      {(hasItems || editor.canUndo) && <BoardStatusLine editor={editor} />}
      <ScreenFooter followsKeyboard={false}>
        {selectedItem ? (
          <TileTools
            key={selectedItem.id}
            item={selectedItem}
            editor={editor}
            onEditWord={() => setIsWordDialogOpen(true)}
          />
        ) : (
          <View style={styles.buttons}>
            <Button label="Wort" icon="add" onPress={handleAddWord} style={styles.button} />
            <Button
              label="Foto"
              icon="image-outline"
              variant="secondary"
              onPress={handleAddPhoto}
              style={styles.button}
            />
          </View>
        )}
      </ScreenFooter>
      {isWordDialogOpen && (
        <WordDialog
          word={selectedWord}
          onSubmit={handleSubmitWord}
          onCancel={() => setIsWordDialogOpen(false)}
        />
      )}
      <PhotoSourceDialog picker={picker} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  busy: { width: sizes.touchTarget, justifyContent: 'center' },
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
