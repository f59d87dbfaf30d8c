import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyTransformChange,
  constrainTransform,
  type TileTransform,
} from '../../domain/boardGeometry';
import type { BoardEditor } from '../../hooks/useBoardEditor';
import { type ColorToken, sizes, spacing } from '../../theme';
import type { BoardItem } from '../../types/board';
import { AppText, Icon, type IconName, Touchable } from '../common';

interface TileToolsProps {
  item: BoardItem;
  editor: BoardEditor;
  onEditWord: () => void;
}

interface Tool {
  icon: IconName;
  label: string;
  /** What a screen reader announces, where `label` needs its icon to be clear. */
  spokenLabel?: string;
  color?: ColorToken;
  isMirrored?: boolean;
  onPress: () => void;
}

type StepTool = Omit<Tool, 'onPress'> & { change: Partial<TileTransform> };

const MOVE_STEP = 0.04;
const SCALE_STEP = 1.15;
const ROTATION_STEP = Math.PI / 24;

const STEP_TOOLS: Record<'move' | 'adjust', StepTool[]> = {
  move: [
    {
      icon: 'arrow-back',
      label: 'Links',
      spokenLabel: 'Nach links bewegen',
      change: { x: -MOVE_STEP },
    },
    {
      icon: 'arrow-up',
      label: 'Oben',
      spokenLabel: 'Nach oben bewegen',
      change: { y: -MOVE_STEP },
    },
    {
      icon: 'arrow-down',
      label: 'Unten',
      spokenLabel: 'Nach unten bewegen',
      change: { y: MOVE_STEP },
    },
    {
      icon: 'arrow-forward',
      label: 'Rechts',
      spokenLabel: 'Nach rechts bewegen',
      change: { x: MOVE_STEP },
    },
  ],
  adjust: [
    { icon: 'remove-circle-outline', label: 'Kleiner', change: { scale: 1 / SCALE_STEP } },
    { icon: 'add-circle-outline', label: 'Größer', change: { scale: SCALE_STEP } },
    {
      icon: 'refresh-outline',
      isMirrored: true,
      label: 'Links',
      spokenLabel: 'Nach links drehen',
      change: { rotation: -ROTATION_STEP },
    },
    {
      icon: 'refresh-outline',
      label: 'Rechts',
      spokenLabel: 'Nach rechts drehen',
      change: { rotation: ROTATION_STEP },
    },
  ],
};

function ToolButton({ icon, label, spokenLabel, color, isMirrored, onPress }: Tool): ReactElement {
  return (
    <Touchable label={spokenLabel ?? label} onPress={onPress} style={styles.tool}>
      <View style={isMirrored && styles.mirrored}>
        <Icon name={icon} size={sizes.iconLarge} color={color} />
      </View>
      <AppText
        variant="small"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** The buttons for the selected tile. They do everything that the gestures do. */
export function TileTools({ item, editor, onEditWord }: TileToolsProps): ReactElement {
  const [group, setGroup] = useState<keyof typeof STEP_TOOLS | null>(null);
  const applyStep = (change: Partial<TileTransform>): void =>
    editor.updateItem(item.id, applyTransformChange(constrainTransform(item), change));

  if (group) {
    return (
      <View style={styles.row}>
        <ToolButton
          icon="chevron-back"
          label="Zurück"
          spokenLabel="Zurück zu allen Werkzeugen"
          color="primary"
          onPress={() => setGroup(null)}
        />
        {STEP_TOOLS[group].map(({ change, ...tool }) => (
          <ToolButton key={tool.label} {...tool} onPress={() => applyStep(change)} />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {item.kind === 'word' && (
        <ToolButton icon="create-outline" label="Ändern" onPress={onEditWord} />
      )}
      <ToolButton icon="move-outline" label="Bewegen" onPress={() => setGroup('move')} />
      <ToolButton icon="resize-outline" label="Anpassen" onPress={() => setGroup('adjust')} />
      <ToolButton icon="layers-outline" label="Hinten" onPress={() => editor.sendToBack(item.id)} />
      <ToolButton
        icon="trash-outline"
        label="Löschen"
        color="error"
        onPress={() => editor.removeItem(item.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: sizes.buttonHeight, marginHorizontal: -spacing.lg },
  tool: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
