import type { ImportKind } from '@tonnebook/shared/imports/options';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { ImportPreviewState } from '../../hooks/imports/useImportPreview';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';
import ImportStepScreen from './ImportStepScreen';

type Props = { kind: ImportKind; state: ImportPreviewState<unknown> };

export default function FileStep({ kind, state }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ImportStepScreen
      kind={kind}
      step="file"
      errorMessage={state.errorMessage}
      footer={
        <Button
          label={t('imports.file.choose')}
          icon="document-attach-outline"
          isFlexible
          isLoading={state.isLoading}
          onPress={state.chooseFile}
        />
      }
    >
      <EmptyState
        icon="cloud-upload-outline"
        title={t(`imports.${kind}.heading`)}
        message={t(`imports.${kind}.message`)}
      />
      <SectionTitle title={t('imports.file.exampleTitle')} />
      <RowGroup>
        {t(`imports.${kind}.example`)
          .split('\n')
          .map((line, lineIndex) => (
            <Row key={line} style={styles.exampleRow}>
              {line.split('|').map((cell) => (
                <AppText
                  key={cell}
                  variant={lineIndex === 0 ? 'label' : 'caption'}
                  color={lineIndex === 0 ? 'text' : 'muted'}
                  style={styles.exampleCell}
                >
                  {cell}
                </AppText>
              ))}
            </Row>
          ))}
      </RowGroup>
      <AppText variant="caption" color="muted">
        {t('imports.file.limits')}
      </AppText>
    </ImportStepScreen>
  );
}

const styles = StyleSheet.create({
  exampleRow: { paddingVertical: SPACING.sm },
  exampleCell: { flex: 1 },
});
