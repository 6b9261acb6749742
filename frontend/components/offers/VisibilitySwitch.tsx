import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconCircle from '../ui/IconCircle';
import RowGroup from '../ui/RowGroup';
import SwitchRow from '../ui/SwitchRow';

type Props = { isPublic: boolean; onChange(isPublic: boolean): void; isDisabled?: boolean };

export default function VisibilitySwitch({ isPublic, ...switchProps }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        {...switchProps}
        value={isPublic}
        label={t('portal.offer.fields.isPublic')}
        description={t(`portal.offer.visibilityHint.${isPublic ? 'public' : 'private'}`)}
        leading={
          <IconCircle
            icon={isPublic ? 'globe-outline' : 'lock-closed-outline'}
            tone={isPublic ? 'primary' : 'neutral'}
          />
        }
      />
    </RowGroup>
  );
}
