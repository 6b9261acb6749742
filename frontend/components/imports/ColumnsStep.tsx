import type { ImportKind } from '@tonnebook/shared/imports/options';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPreviewState, LoadedFile } from '../../hooks/imports/useImportPreview';
import SelectInput from '../form/SelectInput';
import Button from '../ui/Button';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';
import ColumnMapping from './ColumnMapping';
import ImportStepScreen from './ImportStepScreen';
import QuestionInput from './QuestionInput';

type Props = {
  kind: ImportKind;
  state: ImportPreviewState<unknown>;
  loadedFile: LoadedFile<unknown>;
  children: ReactNode;
};

export default function ColumnsStep({ kind, state, loadedFile, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { file, options, preview, isStale, step } = loadedFile;
  const { columns, missingFields, questions, sheetNames } = preview;

  function describeMissingChoice(): string | undefined {
    if (isStale) return undefined;
    if (missingFields.length > 0) {
      const fields = missingFields.map((field) => t(`imports.field.${field}`)).join(', ');
      return t('imports.columns.missing', { fields });
    }
    return step === 'blocked' ? t('imports.columns.unanswered') : undefined;
  }

  return (
    <ImportStepScreen
      kind={kind}
      step="columns"
      errorMessage={state.errorMessage ?? describeMissingChoice()}
      footer={
        <Button
          label={t('common.continue')}
          isFlexible
          isLoading={state.isLoading}
          onPress={state.openReview}
        />
      }
    >
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="document-text-outline" tone="primary" />}
          title={file.fileName}
          subtitle={t('imports.file.change')}
          onPress={state.chooseFile}
        />
      </RowGroup>
      {sheetNames.length > 1 && (
        <SelectInput<string>
          label={t('imports.file.sheet')}
          options={sheetNames.map((label, index) => ({ value: String(index), label }))}
          value={String(preview.sheetIndex)}
          onChange={(value) => state.chooseSheet(Number(value))}
        />
      )}
      {questions.map((question) => (
        <QuestionInput
          key={question.name}
          question={question}
          options={options}
          showsError={step === 'blocked'}
          onChange={state.changeOptions}
        />
      ))}
      {children}
      <SectionTitle title={t('imports.columns.title')} />
      <ColumnMapping
        kind={kind}
        columns={columns}
        fields={options.fields ?? columns.map(({ field }) => field)}
        onChange={(fields) => state.changeOptions({ fields })}
      />
    </ImportStepScreen>
  );
}
