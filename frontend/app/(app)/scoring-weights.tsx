import { ADMIN_ROLES } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RecordScreen from '../../components/data/RecordScreen';
import RoleGate from '../../components/layout/RoleGate';
import WeightsForm from '../../components/performance/WeightsForm';
import { useScoreWeights } from '../../hooks/usePerformance';

export default function ScoringWeightsRoute(): ReactElement {
  const title = useTranslation().t('reports.weights.title');
  const query = useScoreWeights();
  // A missing record means the default weights, which `RecordScreen` would show as "Not found".
  const formProps = query.data === undefined ? undefined : { storedWeights: query.data };
  return (
    <RoleGate title={title} roles={ADMIN_ROLES}>
      <RecordScreen title={title} query={{ ...query, data: formProps }}>
        {(props) => <WeightsForm {...props} />}
      </RecordScreen>
    </RoleGate>
  );
}
