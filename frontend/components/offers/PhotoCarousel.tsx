import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import MediaImage from '../media/MediaImage';
import PhotoCaption from './PhotoCaption';

const ASPECT_RATIO = 16 / 10;

type Props = { photos: string[] };

export default function PhotoCarousel({ photos }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const total = photos.length;

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.frame}>
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={(event) => setVisibleIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photos.map((url, index) => (
          <MediaImage
            key={url}
            url={url}
            label={t('portal.photos.position', { position: index + 1, total })}
            style={{ width, height: width / ASPECT_RATIO }}
          />
        ))}
      </ScrollView>
      {total > 1 && (
        <PhotoCaption text={t('portal.photos.counter', { position: visibleIndex + 1, total })} />
      )}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    frame: {
      aspectRatio: ASPECT_RATIO,
      overflow: 'hidden',
      marginBottom: SPACING.xs,
      borderRadius: RADII.card,
      backgroundColor: theme.input,
    },
  });
