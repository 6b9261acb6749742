import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

type Props = { title: string };

export default function SheetHeader({ title }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const sheet = useBottomSheet();
  return (
    <View>
      <View style={styles.grabber} />
      <Row style={styles.row}>
        <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          label={t('common.close')}
          variant="plain"
          onPress={() => sheet.forceClose()}
        />
      </Row>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    grabber: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginTop: 10,
      borderRadius: RADII.pill,
      backgroundColor: theme.border,
    },
    row: { padding: SPACING.xs, paddingLeft: SPACING.lg },
    title: { flex: 1, paddingVertical: SPACING.sm },
  });
