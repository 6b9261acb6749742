import type { CatalogueGrade } from '@tonnebook/shared/crm/gradeCatalogue';
import { isAdmin } from '@tonnebook/shared/permissions';
import { GRADE_CATEGORIES, type Grade } from '@tonnebook/shared/reference/grades';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RecordList from '../../components/data/RecordList';
import GradeDetailSheet from '../../components/grades/GradeDetailSheet';
import GradeFormSheet from '../../components/grades/GradeFormSheet';
import { getGradeDraftKey } from '../../components/grades/gradeFormValues';
import GradeRow from '../../components/grades/GradeRow';
import { buildGradeOption } from '../../components/grades/useGradeOptions';
import ListToolbar from '../../components/layout/ListToolbar';
import StackScreen from '../../components/layout/StackScreen';
import NoMatchState from '../../components/ui/NoMatchState';
import { searchOptions } from '../../components/ui/pickerOptions';
import PillGroup from '../../components/ui/PillGroup';
import { useSession } from '../../contexts/SessionContext';
import { useGradeCatalogue } from '../../hooks/useGrades';
import { useListFilters, type ListFilters } from '../../hooks/useListFilters';
import { useEditedDraftKey } from '../../hooks/useSheetState';

type GradeSection = Grade['category'] | 'archived';

function filterGrades(
  catalogue: CatalogueGrade[],
  { status: section, searchText }: ListFilters<GradeSection>,
): (CatalogueGrade & { id: string })[] {
  const grades = catalogue.filter(({ category, isArchived }) =>
    isArchived ? section === 'archived' : !section || section === category,
  );
  return searchOptions(grades.map(buildGradeOption), searchText).flatMap(({ value }) =>
    grades.filter(({ code }) => code === value).map((grade) => ({ ...grade, id: value })),
  );
}

export default function GradesScreen(): ReactElement {
  const { t } = useTranslation();
  const canEdit = isAdmin(useSession().member);
  const filters = useListFilters<GradeSection>();
  const catalogue = useGradeCatalogue();
  const [openDraftKey, setOpenDraftKey] = useState(useEditedDraftKey());
  const openGrade = catalogue.data.find((grade) => getGradeDraftKey(grade) === openDraftKey);
  const closeSheet = (): void => setOpenDraftKey(undefined);
  const addAction = {
    label: t('crm.grades.add'),
    onPress: () => setOpenDraftKey(getGradeDraftKey()),
  };
  const sectionOptions: { value: GradeSection | 'all'; label: string }[] = [
    { value: 'all', label: t('common.all') },
    ...GRADE_CATEGORIES.map((value) => ({ value, label: t(`crm.gradeCategory.${value}`) })),
    { value: 'archived', label: t('crm.grades.archived') },
  ];

  return (
    <StackScreen
      title={t('crm.grades.title')}
      toolbar={
        <>
          <ListToolbar<never>
            filters={{ ...filters, status: undefined }}
            searchLabel={t('crm.grades.search')}
            addAction={canEdit ? addAction : undefined}
          />
          <PillGroup
            options={sectionOptions}
            value={filters.status ?? 'all'}
            onChange={(value) => filters.setStatus(value === 'all' ? undefined : value)}
          />
        </>
      }
      hasOwnList
    >
      <RecordList
        list={{ ...catalogue, data: filterGrades(catalogue.data, filters) }}
        renderRow={(grade) => (
          <GradeRow grade={grade} onPress={() => setOpenDraftKey(getGradeDraftKey(grade))} />
        )}
        emptyState={<NoMatchState searchText={filters.searchText} onClear={filters.clearFilters} />}
      />
      {canEdit && openDraftKey !== undefined && (
        <GradeFormSheet grade={openGrade} onClose={closeSheet} />
      )}
      {!canEdit && openGrade && <GradeDetailSheet grade={openGrade} onClose={closeSheet} />}
    </StackScreen>
  );
}
