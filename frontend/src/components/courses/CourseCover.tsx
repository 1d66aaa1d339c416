import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { Course } from '../../services/generated/api';
import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Icon } from '../common/Icon';

export const BANNER_SHAPE = {
  aspectRatio: 2.6,
  borderTopLeftRadius: radius.card,
  borderTopRightRadius: radius.card,
};

interface CourseCoverProps {
  course: Pick<Course, 'coverId' | 'coverUrl'>;
  /** A banner sits at the top of a plain Card. */
  variant: 'banner' | 'thumbnail';
}

export function CourseCover({ course: { coverId, coverUrl }, variant }: CourseCoverProps) {
  const backgroundColor = usePalette().tones.teal.fill;
  return (
    <View style={[styles.frame, styles[variant], { backgroundColor }]}>
      <Icon name="school" color="teal" size={variant === 'banner' ? 56 : 24} />
      {coverId && coverUrl && (
        // A signed URL changes, so the file's id keys the cache.
        <Image
          source={{ uri: coverUrl, cacheKey: coverId }}
          recyclingKey={coverId}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  banner: BANNER_SHAPE,
  thumbnail: { width: 64, height: 48, borderRadius: radius.chip },
});
