import type { ReactElement } from 'react';
import type { LabelledAction } from './Button';
import type { IconName } from './Icon';
import IconCircle from './IconCircle';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

export interface SheetAction extends LabelledAction {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
}

type Props = {
  title: string;
  /** `false` entries are skipped. */
  actions: (SheetAction | false)[];
  onClose(): void;
};

export default function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              titleColor={isDestructive ? 'danger' : 'text'}
              subtitle={description}
              leading={
                <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'neutral'} size={36} />
              }
              hasChevron={false}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
