import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import StandaloneScreen from '../layout/StandaloneScreen';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';

type Props = { settingNames: string[] };

export default function MissingSettingsScreen({ settingNames }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StandaloneScreen>
      <EmptyState
        icon="settings-outline"
        tone="warning"
        title={t('session.missingSettings.title')}
        message={t('session.missingSettings.message')}
      />
      <RowGroup>
        {settingNames.map((name) => (
          <ListRow key={name} title={name} />
        ))}
      </RowGroup>
    </StandaloneScreen>
  );
}
