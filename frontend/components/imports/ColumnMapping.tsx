import {
  IMPORT_FIELDS,
  REPEATABLE_FIELDS,
  type ImportField,
  type ImportKind,
} from '@tonnebook/shared/imports/options';
import type { ImportColumn } from '@tonnebook/shared/imports/preview';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import PickerSheet from '../ui/PickerSheet';
import RowGroup from '../ui/RowGroup';

/** Above this count, the columns that were not recognized are collapsed. */
const MAX_EXPANDED_COLUMNS = 12;
const IGNORED_VALUE = 'ignored';

type Props = {
  kind: ImportKind;
  columns: ImportColumn[];
  fields: (ImportField | null)[];
  onChange(fields: (ImportField | null)[]): void;
};

/** Lists the columns that hold a value, each with an example and the field that it fills. */
export default function ColumnMapping({ kind, columns, fields, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number>();
  const [isExpanded, setIsExpanded] = useState(false);
  const filledColumns = columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ example }) => example);
  const visibleColumns = filledColumns.filter(
    ({ field }) => field || isExpanded || filledColumns.length <= MAX_EXPANDED_COLUMNS,
  );
  const hiddenCount = filledColumns.length - visibleColumns.length;
  const getTitle = (index: number): string =>
    columns[index]?.header || t('imports.columns.unnamed', { position: index + 1 });
  const getFieldLabel = (field?: ImportField | null): string =>
    t(field ? `imports.field.${field}` : 'imports.columns.ignore');

  function handleSelect(value: string): void {
    const chosenField = IMPORT_FIELDS[kind].find((field) => field === value) ?? null;
    // A field that only one column can fill moves from its previous column.
    const isExclusive = chosenField !== null && !REPEATABLE_FIELDS.includes(chosenField);
    onChange(
      fields.map((field, index) => {
        if (index === editedIndex) return chosenField;
        return isExclusive && field === chosenField ? null : field;
      }),
    );
  }

  return (
    <>
      <RowGroup>
        {visibleColumns.map(({ index, example, isLocked }) => (
          <ListRow
            key={index}
            title={getTitle(index)}
            subtitle={isLocked ? t('imports.columns.locked') : example}
            trailing={
              <AppText variant="label" align="right" color={fields[index] ? 'primary' : 'muted'}>
                {getFieldLabel(fields[index])}
              </AppText>
            }
            onPress={isLocked ? undefined : () => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Button
          label={t('imports.columns.showIgnored', { count: hiddenCount })}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
      {editedIndex !== undefined && (
        <PickerSheet
          title={getTitle(editedIndex)}
          options={[null, ...IMPORT_FIELDS[kind]].map((field) => ({
            value: field ?? IGNORED_VALUE,
            label: getFieldLabel(field),
          }))}
          selectedValues={[fields[editedIndex] ?? IGNORED_VALUE]}
          recentValues={[]}
          onSelect={handleSelect}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
