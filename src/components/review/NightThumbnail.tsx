import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getNightImages } from '../../content/images';
import { radii } from '../../theme';

export function NightThumbnail({ night }: { night: number }): ReactElement {
  return <Image source={getNightImages(night).tile} style={styles.thumbnail} alt="" />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radii.button },
});
