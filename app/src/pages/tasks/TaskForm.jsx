import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { mayManageTask } from '../../../../domain/tasks/permissions.js';
import { checkTitle, tidyTitle } from '../../../../domain/tasks/tasks.js';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SelectField from '../../components/SelectField';
import { useGoBack } from '../../components/use-go-back';
import { useLeaveGuard } from '../../components/use-leave-guard';
import { addTasks, editTask, setTaskDeleted, setTaskDone } from '../../controllers/tasks/tasks';
import { parsedBy } from '../../helpers/rules';
import { toastError } from '../../helpers/toast';
import AssigneeSheet from './AssigneeSheet';
import { changedValues, deleteWithUndo } from './changes';
import ScheduleFields from './ScheduleFields';
import TaskFacts from './TaskFacts';
import { useToday } from './use-today';

const RULES = object({ title: parsedBy((title) => checkTitle(title) ?? {}) });

/** Edits `task`, or without one makes a task from the message `source`: `{id, seq, title}`. */
const TaskForm = ({ chat, task, source }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const today = useToday(chat.timeZone);
  const [isPicking, setPicking] = useState(false);
  const { title, assignee = null, dueDate = null, repeat = null } = task ?? source;

  const leave = () => {
    markSaved();
    goBack();
  };

  const form = useFormik({
    initialValues: { title, assignee, dueDate, repeat },
    validationSchema: RULES,
    onSubmit: (typed) => {
      const values = { ...typed, title: tidyTitle(typed.title) };
      const saving = task
        ? editTask(task, changedValues(values, form.initialValues))
        : addTasks(chat, [values.title], { ...values, source });
      return saving.then(leave, toastError);
    },
  });
  const markSaved = useLeaveGuard(form.dirty);

  const remove = () => {
    leave();
    deleteWithUndo(setTaskDeleted, task, t('tasks.deleted'));
  };

  const footer =
    task && !form.dirty ? (
      <Button
        icon={task.done ? 'arrow-undo-outline' : 'checkmark'}
        variant={task.done ? 'quiet' : 'primary'}
        title={t(task.done ? 'tasks.untick' : 'tasks.tick')}
        onPress={() => setTaskDone(task, !task.done).then(leave, toastError)}
      />
    ) : (
      <Button
        title={t(task ? 'common.save' : 'tasks.addButton')}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    );

  return (
    <Screen
      scroll
      title={t(task ? 'tasks.task' : 'tasks.new')}
      subtitle={chat.title}
      actions={
        task &&
        mayManageTask(task, chat.me) && <IconButton icon="trash-outline" label={t('common.delete')} onPress={remove} />
      }
      footer={footer}
    >
      {task && <TaskFacts task={task} />}
      <FormField form={form} name="title" label={t('tasks.title')} multiline autoFocus={!title} />
      <SelectField
        label={t('tasks.assignee')}
        placeholder={t('tasks.anyone')}
        value={form.values.assignee?.name}
        onPress={() => setPicking(true)}
      />
      <ScheduleFields form={form} today={today} />
      {isPicking && (
        <AssigneeSheet
          chat={chat}
          value={form.values.assignee}
          onChange={(person) => form.setFieldValue('assignee', person)}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
};

export default TaskForm;
