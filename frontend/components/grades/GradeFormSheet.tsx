import { pickChangedFields } from '@tonnebook/shared/changedFields';
import type { CatalogueGrade } from '@tonnebook/shared/crm/gradeCatalogue';
import { GRADE_CATEGORIES } from '@tonnebook/shared/reference/grades';
import { METALS } from '@tonnebook/shared/reference/metals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import FieldRow from '../form/FieldRow';
import FormSheet from '../form/FormSheet';
import SelectField from '../form/SelectField';
import TextField from '../form/TextField';
import {
  buildGradeFormValues,
  getGradeDraftKey,
  gradeFormSchema,
  NO_LME_METAL,
  parseGradeFormValues,
} from './gradeFormValues';
import GradeSwitches from './GradeSwitches';

type Props = { grade?: CatalogueGrade; onClose(): void };

/** Records refer to a grade by its code, so the code of an existing grade is not editable. */
export default function GradeFormSheet({ grade, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useQueuedForm({
    draftKey: getGradeDraftKey(grade),
    schema: gradeFormSchema,
    defaultValues: buildGradeFormValues(grade),
    version: grade?.version,
    errorFields: { 'grade-exists': 'code' },
    buildWrite({ values, version }) {
      const fields = parseGradeFormValues(values);
      const { code } = fields;
      const target = {
        collection: 'grades',
        recordId: code,
        label: t('crm.grades.writeLabel', { code }),
      } as const;
      return grade
        ? buildCommandWrite(target, 'updateGrade', {
            code,
            version,
            changes: pickChangedFields(grade, fields),
          })
        : buildCommandWrite(target, 'createGrade', fields);
    },
    successMessage: t('crm.grades.saved'),
    onSaved: onClose,
  });
  const { control } = form;
  const categoryOptions = GRADE_CATEGORIES.map((value) => ({
    value,
    label: t(`crm.gradeCategory.${value}`),
  }));
  const metalOptions = [
    { value: NO_LME_METAL, label: t('crm.grades.noLmeMetal') },
    ...METALS.map((value) => ({ value, label: t(`common.metal.${value}`) })),
  ];

  return (
    <FormSheet
      title={grade?.code ?? t('crm.grades.new')}
      form={form}
      submitLabel={t('crm.grades.save')}
      onClose={onClose}
    >
      {!grade && (
        <TextField control={control} name="code" label={t('crm.grades.fields.code')} kind="name" />
      )}
      <TextField control={control} name="description" label={t('crm.grades.fields.description')} />
      <TextField
        control={control}
        name="aliases"
        label={t('crm.grades.fields.aliases')}
        hint={t('crm.grades.fields.aliasesHint')}
        kind="name"
      />
      <FieldRow>
        <SelectField
          control={control}
          name="category"
          label={t('crm.grades.fields.category')}
          options={categoryOptions}
        />
        <SelectField
          control={control}
          name="lmeMetal"
          label={t('crm.grades.fields.lmeMetal')}
          options={metalOptions}
        />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="baseMetal" label={t('crm.grades.fields.baseMetal')} />
        <TextField
          control={control}
          name="hsCode"
          label={t('crm.grades.fields.hsCode')}
          inputMode="numeric"
        />
      </FieldRow>
      <GradeSwitches control={control} canArchive={grade !== undefined} />
    </FormSheet>
  );
}
