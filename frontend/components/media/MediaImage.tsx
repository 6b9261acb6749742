import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useDisplayUri } from '../../hooks/useMedia';
import Icon from '../ui/Icon';

type Props = {
  /** A `MediaStore` URL, or the local URI of an image that is not uploaded yet. */
  url: string;
  label: string;
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
};

export default function MediaImage({
  url,
  label,
  style,
  contentFit = 'cover',
}: Props): ReactElement {
  const styles = useStyles(createStyles);
  const uri = useDisplayUri(url);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, !uri && styles.empty, style]}
    >
      {uri ? (
        // The signature changes every few minutes, so the stored URL is the cache key.
        <Image
          source={{ uri, cacheKey: url }}
          recyclingKey={url}
          cachePolicy="memory"
          contentFit={contentFit}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={24} color="muted" />
      )}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    empty: { backgroundColor: theme.input },
  });
