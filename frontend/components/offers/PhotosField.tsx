import { hasErrorCode } from '@tonnebook/shared/errors';
import { MAX_OFFER_PHOTOS, type OfferInput } from '@tonnebook/shared/portal/offers';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useImagePicker } from '../../hooks/useMedia';
import { getErrorMessage } from '../../services/errorMessages';
import MediaImage from '../media/MediaImage';
import ActionSheet from '../ui/ActionSheet';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import PhotoCaption from './PhotoCaption';

const TILE_SIZE = 83;
const PHOTO_SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

type Props = { control: Control<OfferInput> };

/** The offer's photos, stored or newly picked. The first is the cover. */
export default function PhotosField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const pickImages = useImagePicker();
  const { value: photos, onChange } = useController({ control, name: 'photos' }).field;
  const [selectedUrl, setSelectedUrl] = useState<string>();
  const [error, setError] = useState<unknown>();
  const addAction = useAction(async (source: 'camera' | 'library') => {
    setError(undefined);
    const maxCount = MAX_OFFER_PHOTOS - photos.length;
    const pickedUris = await pickImages({ kind: 'offerPhoto', source, maxCount });
    onChange([...photos, ...pickedUris]);
  }, setError);

  const otherPhotos = photos.filter((url) => url !== selectedUrl);
  const canOpenSettings = hasErrorCode(error, 'camera-denied') && 'openSettings' in Linking;
  const settingsAction = { label: t('common.openSettings'), onPress: () => Linking.openSettings() };
  const getPhotoLabel = (url: string): string =>
    t('portal.photos.position', { position: photos.indexOf(url) + 1, total: photos.length });

  return (
    <Column gap="xs">
      <AppText variant="label" color="muted">
        {t('portal.photos.label')}
      </AppText>
      <Row isWrapping>
        {photos.map((url, index) => (
          <View key={url}>
            <Touchable
              aria-label={getPhotoLabel(url)}
              disabled={addAction.isRunning}
              onPress={() => setSelectedUrl(url)}
              style={styles.tile}
            >
              <MediaImage url={url} label={getPhotoLabel(url)} style={StyleSheet.absoluteFill} />
            </Touchable>
            {index === 0 && <PhotoCaption text={t('portal.photos.cover')} />}
          </View>
        ))}
        {addAction.isRunning && (
          <ActivityIndicator aria-label={t('portal.photos.preparing')} style={styles.tile} />
        )}
        {photos.length < MAX_OFFER_PHOTOS &&
          PHOTO_SOURCES.map(({ source, icon }) => (
            <Touchable
              key={source}
              aria-label={t(`portal.photos.addFrom.${source}`)}
              disabled={addAction.isRunning}
              onPress={() => addAction.run(source)}
              style={[styles.tile, styles.addTile]}
            >
              <Icon name={icon} size={24} color="primary" />
              <AppText variant="smallStrong" color="primary" maxFontSizeMultiplier={1.5}>
                {t(`portal.photos.source.${source}`)}
              </AppText>
            </Touchable>
          ))}
      </Row>
      <AppText variant="caption" color="muted">
        {t(photos.length > 0 ? 'portal.photos.editHint' : 'portal.photos.emptyHint', {
          photoCount: photos.length,
          maxCount: MAX_OFFER_PHOTOS,
        })}
      </AppText>
      {error !== undefined && (
        <Notice
          message={getErrorMessage(error)}
          action={canOpenSettings ? settingsAction : undefined}
        />
      )}
      {selectedUrl !== undefined && (
        <ActionSheet
          title={getPhotoLabel(selectedUrl)}
          onClose={() => setSelectedUrl(undefined)}
          actions={[
            selectedUrl !== photos[0] && {
              label: t('portal.photos.makeCover'),
              icon: 'star-outline',
              onPress: () => onChange([selectedUrl, ...otherPhotos]),
            },
            {
              label: t('portal.photos.remove'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => onChange(otherPhotos),
            },
          ]}
        />
      )}
    </Column>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    tile: {
      width: TILE_SIZE,
      height: TILE_SIZE,
      overflow: 'hidden',
      borderRadius: RADII.control,
      backgroundColor: theme.input,
    },
    addTile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      backgroundColor: theme.tones.primary.surface,
    },
  });
