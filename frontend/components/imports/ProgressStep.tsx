import type { ImportKind } from '@tonnebook/shared/imports/options';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportProgress } from '../../hooks/imports/useBatchImport';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import SegmentedBar from '../ui/SegmentedBar';
import ImportStepScreen from './ImportStepScreen';

type Props = {
  kind: ImportKind;
  progress: ImportProgress;
  /** The number of previewed rows, including those that are not imported. */
  rowCount: number;
  resultPath: string;
  onResume(): void;
};

export default function ProgressStep({
  kind,
  progress,
  rowCount,
  resultPath,
  onResume,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { sentCount, totalCount, importedCount, errorMessage } = progress;

  if (sentCount === totalCount) {
    const omittedCount = rowCount - importedCount;
    return (
      <ImportStepScreen
        kind={kind}
        step="import"
        footer={
          <Button
            label={t(`imports.${kind}.view`)}
            isFlexible
            onPress={() => router.dismissTo(resultPath)}
          />
        }
      >
        <EmptyState
          icon="checkmark-done-outline"
          title={t(`imports.${kind}.done`, { count: importedCount })}
          message={
            omittedCount > 0
              ? t('imports.progress.leftOut', { count: omittedCount })
              : t('imports.progress.complete')
          }
        />
      </ImportStepScreen>
    );
  }

  const isStopped = errorMessage !== undefined;
  return (
    <ImportStepScreen
      kind={kind}
      step="import"
      errorMessage={errorMessage}
      footer={
        isStopped && <Button label={t('imports.progress.resume')} isFlexible onPress={onResume} />
      }
    >
      <Card>
        <AppText variant="caption" color="muted">
          {t(isStopped ? 'imports.progress.paused' : 'imports.progress.title')}
        </AppText>
        <AppText variant="title" isNumeric aria-live="polite">
          {t('imports.progress.count', { sentCount, totalCount })}
        </AppText>
        <SegmentedBar
          segments={[{ value: sentCount, tone: isStopped ? 'warning' : 'primary' }]}
          total={totalCount}
        />
        <AppText color="muted">
          {t(isStopped ? 'imports.progress.pausedHint' : 'imports.progress.hint')}
        </AppText>
      </Card>
    </ImportStepScreen>
  );
}
