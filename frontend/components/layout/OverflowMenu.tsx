import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet, { type SheetAction } from '../ui/ActionSheet';
import IconButton from '../ui/IconButton';

type Props = { title: string; actions: (SheetAction | false)[] };

/** The "…" header button and its sheet of secondary actions. */
export default function OverflowMenu({ title, actions }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
