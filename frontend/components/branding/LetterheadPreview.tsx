import { isHexColor } from '@tonnebook/shared/colors';
import type { CompanySettings } from '@tonnebook/shared/commands/company';
import { getInitials } from '@tonnebook/shared/format';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIGHT_THEME, RADII, SPACING } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import { ThemeContext } from '../../contexts/ThemeContext';
import MediaImage from '../media/MediaImage';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';

const LOGO_SIZE = 48;

type Props = { control: Control<CompanySettings> };

/** The top and foot of a document, from the form's unsaved values. Paper is white in both themes. */
export default function LetterheadPreview({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const savedColor = useSession().tenant.branding.accentColor;
  const [name, legalName, address, taxId, documentFooter, logoUrl, typedColor] = useWatch({
    control,
    name: ['name', 'legalName', 'address', 'taxId', 'documentFooter', 'logoUrl', 'accentColor'],
  });
  const color = isHexColor(typedColor) ? typedColor : savedColor;
  const accentFill = { backgroundColor: color };
  const details = [address.trim(), taxId && t('files.pdf.taxId', { taxId })]
    .filter(Boolean)
    .join('\n');

  return (
    <ThemeContext value={LIGHT_THEME}>
      <View role="group" aria-label={t('company.preview.label')}>
        <Card style={styles.paper}>
          <Row gap="md" style={styles.header}>
            {logoUrl ? (
              <MediaImage
                url={logoUrl}
                label={t('company.logo.label')}
                contentFit="contain"
                style={styles.logo}
              />
            ) : (
              <View style={[styles.logo, styles.monogram, accentFill]}>
                <AppText variant="heading" color="onPrimary" allowFontScaling={false}>
                  {getInitials(name)}
                </AppText>
              </View>
            )}
            <Column isFlexible style={styles.company}>
              <AppText variant="subheading">{legalName.trim() || name}</AppText>
              {details !== '' && (
                <AppText variant="small" color="muted">
                  {details}
                </AppText>
              )}
            </Column>
          </Row>
          <View style={[styles.rule, accentFill]} />
          <AppText variant="bodyStrong" style={{ color }}>
            {t('company.preview.documentTitle')}
          </AppText>
          <View style={styles.textLine} />
          <Row gap="xl">
            <View style={[styles.textLine, styles.flexible]} />
            <View style={[styles.total, accentFill]} />
          </Row>
          {documentFooter.trim() !== '' && (
            <AppText variant="small" color="muted" style={styles.footer}>
              {documentFooter}
            </AppText>
          )}
        </Card>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  paper: { padding: SPACING.lg, backgroundColor: LIGHT_THEME.sheet },
  header: { alignItems: 'flex-start' },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
  monogram: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
  company: { minHeight: LOGO_SIZE, justifyContent: 'center' },
  rule: { height: 2, marginTop: SPACING.xs },
  textLine: { height: 6, borderRadius: RADII.pill, backgroundColor: LIGHT_THEME.input },
  flexible: { flex: 1 },
  total: { width: '30%', height: 14, borderRadius: SPACING.xs },
  footer: {
    marginTop: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: LIGHT_THEME.border,
  },
});
