import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BOARD_ITEMS } from '../../constants/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { BoardEditor } from '../../hooks/useBoardEditor';
import { sizes, spacing } from '../../theme';
import { AppText, Touchable } from '../common';

interface Status {
  text: string;
  /** Set for the result of an action. A hint about gestures is of no use to a screen reader. */
  isAnnounced?: boolean;
  action?: { label: string; onPress: () => void };
}

const MAX_FONT_SCALE = 1.2;
/** From this number of tiles on, the line counts towards the limit. */
const COUNTER_THRESHOLD = 0.9 * MAX_BOARD_ITEMS;

function getStatus(editor: BoardEditor): Status {
  const itemCount = editor.items?.length ?? 0;
  if (editor.selectedItem) {
    return {
      text: 'Zwei Finger: drehen, vergrößern',
      action: { label: 'Fertig', onPress: () => editor.selectItem(null) },
    };
  }
  if (editor.canUndo) {
    return {
      text: 'Kachel gelöscht',
      isAnnounced: true,
      action: { label: 'Rückgängig', onPress: editor.undoRemoval },
    };
  }
  if (itemCount >= COUNTER_THRESHOLD) {
    return { text: `${itemCount} von ${MAX_BOARD_ITEMS} Kacheln` };
  }
  return { text: 'Zieh eine Kachel oder tippe sie an.' };
}

/** One line of constant height, so that the canvas keeps its size when the selection changes. */
export function BoardStatusLine({ editor }: { editor: BoardEditor }): ReactElement {
  const { text, action, isAnnounced } = getStatus(editor);
  useAnnouncement(isAnnounced ? text : null);
  return (
    <View style={styles.line}>
      <AppText
        variant="caption"
        color="textSecondary"
        centered={!action}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="labelStrong" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
  text: { flex: 1 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
