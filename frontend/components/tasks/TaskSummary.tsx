import { getTaskLink } from '@tonnebook/shared/crm/tasks';
import { isTaskOverdue } from '@tonnebook/shared/crm/taskSchedule';
import { LINKED_COLLECTIONS, type Task } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../hooks/useClock';
import { openRecord } from '../../utils/navigation';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import TaskDueText from './TaskDueText';

type Props = { task: Task };

export default function TaskSummary({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const openTone = isTaskOverdue(task, useCurrentMinute()) ? 'danger' : 'warning';
  const link = getTaskLink(task);

  return (
    <>
      <Card>
        <Row gap="md">
          <IconCircle
            icon={task.done ? 'checkmark' : 'alarm-outline'}
            tone={task.done ? 'primary' : openTone}
            size={52}
          />
          <Column isFlexible>
            <AppText role="heading" variant="heading" selectable>
              {task.title}
            </AppText>
            <TaskDueText task={task} />
          </Column>
        </Row>
      </Card>
      {link && (
        <RowGroup>
          <ListRow
            title={link.label}
            subtitle={t(`crm.recordType.${link.type}`)}
            leading={
              link.type === 'Contract' ? (
                <IconCircle icon="briefcase-outline" tone="info" />
              ) : (
                <Avatar name={link.label} />
              )
            }
            onPress={() => openRecord({ collection: LINKED_COLLECTIONS[link.type], id: link.id })}
          />
        </RowGroup>
      )}
    </>
  );
}
