import type { CompanySettings } from '@tonnebook/shared/commands/company';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useImagePicker } from '../../hooks/useMedia';
import { useField } from '../form/useField';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';

type Props = { control: Control<CompanySettings> };

export default function LogoField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useField({ control, name: 'logoUrl' });
  const pickImages = useImagePicker();
  const pickLogo = useAction(async () => {
    const [localUri] = await pickImages({ kind: 'logo', source: 'library', maxCount: 1 });
    if (localUri) onChange(localUri);
  });

  return (
    <Row>
      <Button
        label={t(value ? 'company.logo.change' : 'company.logo.add')}
        icon="image-outline"
        variant="secondary"
        isCompact
        isFlexible
        isLoading={pickLogo.isRunning}
        onPress={pickLogo.run}
      />
      {Boolean(value) && (
        <IconButton
          icon="trash-outline"
          label={t('company.logo.remove')}
          onPress={() => onChange(null)}
        />
      )}
    </Row>
  );
}
