import type { ReactElement } from 'react';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormPage } from '../../components/form/FormPage';
import { RecordField } from '../../components/form/RecordField';
import { TextField } from '../../components/form/TextField';
import { OptionalRecordLoader } from '../../components/page/RecordLoader';
import { useCommandForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { listEnumOptions } from '../../i18n/enumLabels';
import {
  ELEPHANT_OPTIONS,
  FENCE_OPTIONS,
  STAFF_OPTIONS,
} from '../../services/optionSources';
import { saveTask } from '../../services/tasks/commands';
import { findTask } from '../../services/tasks/queries';
import type { Instant } from '../../types/common';
import { type Task, TASK_PRIORITIES, TASK_REPEATS } from '../../types/tasks';
import {
  addDays,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../../utils/dates';
import { createId } from '../../utils/ids';

const DEFAULT_DUE_TIME = '17:00';

function getDefaultDueAt(now: Instant): Instant {
  const today = toLocalDate(now);
  return toInstant(
    toLocalTime(now) < DEFAULT_DUE_TIME ? today : addDays(today, 1),
    DEFAULT_DUE_TIME,
  );
}

function TaskForm({
  task,
  assigneeId = null,
}: {
  task: Task | null;
  assigneeId?: string | null;
}): ReactElement {
  const now = useNow();
  const form = useCommandForm(
    saveTask,
    task ?? {
      id: createId(),
      title: '',
      description: '',
      assigneeId,
      dueAt: getDefaultDueAt(now),
      priority: 'normal',
      elephantId: null,
      fenceId: null,
      repeat: 'never',
    },
  );
  const { control } = form;
  return (
    <FormPage
      form={form}
      title={task ? t('tasks.edit') : t('tasks.new')}
      saveLabel={t('tasks.save')}
    >
      <TextField
        control={control}
        name="title"
        label={t('tasks.titleField')}
        isRequired
      />
      <TextField
        control={control}
        name="description"
        label={t('common.description')}
        multiline
      />
      <RecordField
        control={control}
        name="assigneeId"
        label={t('tasks.assignee')}
        isRequired
        source={STAFF_OPTIONS}
        creationForm={['StaffForm', {}]}
      />
      <DateTimeField control={control} name="dueAt" label={t('tasks.due')} />
      <ChoiceField
        control={control}
        name="priority"
        label={t('tasks.priority')}
        options={listEnumOptions('priority', TASK_PRIORITIES)}
      />
      <ChoiceField
        control={control}
        name="repeat"
        label={t('tasks.repeat')}
        hint={t('tasks.repeatHint')}
        options={listEnumOptions('repeat', TASK_REPEATS)}
      />
      <RecordField
        control={control}
        name="elephantId"
        label={t('elephants.elephant')}
        source={ELEPHANT_OPTIONS}
      />
      <RecordField
        control={control}
        name="fenceId"
        label={t('fences.section')}
        source={FENCE_OPTIONS}
      />
    </FormPage>
  );
}

export function TaskFormScreen({
  route: { params },
}: ScreenProps<'TaskForm'>): ReactElement {
  return (
    <OptionalRecordLoader query={findTask} id={params.id}>
      {(task) => <TaskForm task={task} assigneeId={params.assigneeId} />}
    </OptionalRecordLoader>
  );
}
