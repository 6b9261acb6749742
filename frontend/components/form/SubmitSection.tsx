import type { ReactElement, ReactNode } from 'react';
import type { FormStatus } from '../../hooks/forms/useAppForm';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import Row from '../ui/Row';

export type SubmitSectionProps = {
  form: FormStatus;
  submitLabel: string;
  isDestructive?: boolean;
  /** Shown beside the button, such as a running total. */
  summary?: ReactNode;
};

export default function SubmitSection({
  form,
  submitLabel,
  isDestructive,
  summary,
}: SubmitSectionProps): ReactElement {
  return (
    <Column gap="sm">
      {form.errorMessage !== undefined && <Notice tone="danger" message={form.errorMessage} />}
      <Row gap="md">
        {summary !== undefined && <Column isFlexible>{summary}</Column>}
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isFlexible={summary === undefined}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </Row>
    </Column>
  );
}
