import {
  formatOfferPort,
  formatOfferPrice,
  formatOfferTonnes,
} from '@tonnebook/shared/portal/offers';
import type { MaterialOffer } from '@tonnebook/shared/records/offer';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { openRecord } from '../../utils/navigation';
import MediaImage from '../media/MediaImage';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import OfferBadges from './OfferBadges';

type Props = { offer: MaterialOffer };

export default memo(function OfferRow({ offer }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [coverUrl] = offer.photos;
  const price = formatOfferPrice(offer);
  return (
    <Card onPress={() => openRecord({ collection: 'offers', id: offer.id })} style={styles.card}>
      <View aria-hidden style={styles.cover}>
        {coverUrl ? (
          <MediaImage
            url={coverUrl}
            label={t('portal.photos.cover')}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="images-outline" size={28} color="copper" />
        )}
      </View>
      <Column gap="xs" isFlexible style={styles.summary}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {offer.title}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {[formatOfferTonnes(offer), formatOfferPort(offer)].join(' · ')}
        </AppText>
        <AppText
          variant={price ? 'subheading' : 'label'}
          color={price ? 'text' : 'muted'}
          isNumeric
        >
          {price ?? t('portal.offer.priceOnRequest')}
        </AppText>
        <OfferBadges offer={offer} />
      </Column>
    </Card>
  );
});

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.sm },
    cover: {
      width: '32%',
      maxWidth: 140,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADII.control,
      backgroundColor: theme.tones.copper.surface,
    },
    summary: { paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
  });
