import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPhotoTileSize } from '../../domain/boardGeometry';
import { type ImageLoadListener, useImageLoadReport } from '../../hooks/useBoardShare';
import type { PhotoVariant } from '../../services/fileNames';
import { fixedColors, shadows } from '../../theme';
import type { Photo } from '../../types/photo';
import { PhotoImage } from '../photos/PhotoImage';
import { Tape } from './Tape';

interface PhotoPrintProps {
  photo: Photo;
  variant: PhotoVariant;
  /** Points per board unit. */
  unit: number;
  onLoadChange: ImageLoadListener;
}

/** A photo with the white border of an instant print. */
export function PhotoPrint({ photo, variant, unit, onLoadChange }: PhotoPrintProps): ReactElement {
  const handleLoadEnd = useImageLoadReport(photo.id, onLoadChange);
  const { width, height } = getPhotoTileSize(photo);
  return (
    <View style={[styles.print, { padding: 6 * unit, paddingBottom: 18 * unit }]}>
      <PhotoImage
        photo={photo}
        variant={variant}
        style={{ width: width * unit, height: height * unit }}
        onLoadEnd={handleLoadEnd}
      />
      <Tape unit={unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  print: { borderRadius: 2, backgroundColor: fixedColors.paperFibre, boxShadow: shadows.floating },
});
