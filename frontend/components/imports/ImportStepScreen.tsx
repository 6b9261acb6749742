import type { ImportKind } from '@tonnebook/shared/imports/options';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useConnection';
import type { ScreenContentProps } from '../layout/ScreenFrame';
import StackScreen from '../layout/StackScreen';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import StepDots from '../ui/StepDots';

const STEPS = ['file', 'columns', 'review', 'import'] as const;

type Props = Omit<ScreenContentProps, 'toolbar'> & {
  kind: ImportKind;
  step: (typeof STEPS)[number];
  errorMessage?: string;
};

export default function ImportStepScreen({
  kind,
  step,
  errorMessage,
  footer,
  ...contentProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const needsConnection = !useIsOnline() && step !== 'import';
  const message = errorMessage ?? (needsConnection ? t('errors.offline') : undefined);
  return (
    <StackScreen
      {...contentProps}
      title={t(`imports.${kind}.title`)}
      toolbar={
        <StepDots
          labels={STEPS.map((name) => t(`imports.steps.${name}`))}
          currentIndex={STEPS.indexOf(step)}
        />
      }
      footer={
        Boolean(footer) && (
          <Column gap="sm">
            {message !== undefined && (
              <Notice tone={errorMessage ? 'danger' : 'warning'} message={message} />
            )}
            <Row gap="md">{footer}</Row>
          </Column>
        )
      }
    />
  );
}
