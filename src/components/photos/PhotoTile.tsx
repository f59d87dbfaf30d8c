import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { fixedColors, radii, sizes } from '../../theme';
import type { Photo } from '../../types/photo';
import { Icon, Touchable } from '../common';
import { PhotoImage } from './PhotoImage';

interface PhotoTileProps {
  photo: Photo;
  /** Names the photo for screen readers, such as "Foto 2". */
  name: string;
  onOpen: () => void;
  onRemove: () => void;
}

/** A thumbnail with a remove button. Two of them fill a wrapping row. */
export function PhotoTile({ photo, name, onOpen, onRemove }: PhotoTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <Touchable label={`${name} öffnen`} onPress={onOpen}>
        <PhotoImage photo={photo} variant="thumbnail" style={styles.photo} />
      </Touchable>
      <ThemeProvider scheme="dark">
        <Touchable label={`${name} entfernen`} onPress={onRemove} style={styles.remove}>
          <View style={styles.removeDisc}>
            <Icon name="close" size={sizes.iconSmall} />
          </View>
        </Touchable>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', maxWidth: '49%' },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.button },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: { padding: 5, borderRadius: radii.full, backgroundColor: fixedColors.scrim },
});
