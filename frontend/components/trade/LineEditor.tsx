import { applyLineGrade, EMPTY_LINE_INPUT, MAX_LINE_COUNT } from '@tonnebook/shared/lineInput';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGrades } from '../../hooks/useGrades';
import Button from '../ui/Button';
import CollapsedLine from './CollapsedLine';
import ExpandedLine from './ExpandedLine';
import GradePickerSheet from './GradePickerSheet';
import { narrowToLineForm, type LineFormProps, type LineFormValues } from './lineForm';

/** Edits the `lines` of a form, one line at a time, with live prices. */
export default function LineEditor<Values extends LineFormValues>(
  props: LineFormProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const methods = narrowToLineForm(props.methods);
  const { control } = methods;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const grades = useGrades();
  const [selectedIndex, setSelectedIndex] = useState(fields.length - 1);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const expandedIndex = Math.min(selectedIndex, fields.length - 1);
  const sharedProps = { methods, market: props.market, grades };

  function addLine(gradeText: string): void {
    append(applyLineGrade(EMPTY_LINE_INPUT, gradeText, grades), { shouldFocus: false });
    setSelectedIndex(fields.length);
  }

  return (
    <>
      {fields.map(({ id }, index) =>
        index === expandedIndex ? (
          <ExpandedLine
            key={id}
            {...sharedProps}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ) : (
          <CollapsedLine
            key={id}
            {...sharedProps}
            index={index}
            onPress={() => setSelectedIndex(index)}
          />
        ),
      )}
      {fields.length < MAX_LINE_COUNT && (
        <Button
          label={t('trade.addLine')}
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <GradePickerSheet onSelect={addLine} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
