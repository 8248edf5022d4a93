import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { TASK_LIMITS } from '../../../../domain/limits/tasks.js';
import { checkTitle, titlesOfLines } from '../../../../domain/tasks/tasks.js';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import { openMenu } from '../../components/dialogs';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { addTasks, myself } from '../../controllers/tasks/tasks';
import { errorText } from '../../helpers/i18n';
import { useTaskDrafts } from '../../repository/tasks';
import AssigneeSheet from './AssigneeSheet';
import DueChips from './DueChips';

const { pastedAtOnce, titleLength } = TASK_LIMITS;

const checkTitles = (titles) =>
  titles.length > pastedAtOnce
    ? { error: 'too_many_lines', params: { max: pastedAtOnce } }
    : titles.map(checkTitle).find(Boolean);

/** One line adds a task, and a pasted list adds several. Under the "Mine" filter they start as one's own. */
const AddTaskLine = ({ chat, today, isMine }) => {
  const { t } = useTranslation();
  const text = useTaskDrafts((drafts) => drafts[chat.id] ?? '');
  const [chosen, setChosen] = useState({});
  const [isPicking, setPicking] = useState(false);
  const [problem, setProblem] = useState();
  const { dueDate = null, assignee = isMine ? myself() : null } = chosen;
  const lines = titlesOfLines(text);

  const type = (typed) => {
    useTaskDrafts.setState({ [chat.id]: typed || undefined });
    setProblem(undefined);
  };

  const add = async (titles) => {
    const refusal = checkTitles(titles);
    if (refusal) return setProblem(refusal);
    type('');
    try {
      await addTasks(chat, titles, { assignee, dueDate });
      setChosen({});
    } catch (error) {
      type(text);
      setProblem(error);
    }
  };

  const addEach = {
    icon: 'list-outline',
    label: t('tasks.addEach', { count: lines.length }),
    onPress: () => add(lines),
  };
  const addOne = { icon: 'remove-outline', label: t('tasks.addAsOne'), onPress: () => add([lines.join(', ')]) };
  const submit = () => (lines.length > 1 ? openMenu({ items: [addEach, addOne] }) : add([text]));

  // The field is multiline so that a pasted list keeps its lines, but Enter still adds. Browsers need telling.
  const submitOnEnter = (event) => {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    submit();
  };

  return (
    <View className="gap-1 border-t border-hairline py-2">
      {lines.length > 1 && (
        <Notice
          icon="list-outline"
          className="mx-3 rounded-card"
          message={t('tasks.severalLines')}
          end={<Button small variant="text" title={addEach.label} onPress={addEach.onPress} />}
        />
      )}
      {Boolean(text) && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-3"
        >
          <Chip
            icon="person-outline"
            label={assignee?.name ?? t('tasks.assign')}
            selected={Boolean(assignee)}
            onPress={() => setPicking(true)}
          />
          <DueChips value={dueDate} today={today} onChange={(date) => setChosen({ ...chosen, dueDate: date })} />
        </ScrollView>
      )}
      {problem && (
        <Text role="alert" color="error" className="px-4">
          {errorText(problem)}
        </Text>
      )}
      <View className="flex-row items-end gap-2 px-3">
        <Input
          multiline
          rows={Math.min(text.split('\n').length, 4)}
          aria-label={t('tasks.add')}
          placeholder={t('tasks.add')}
          value={text}
          maxLength={pastedAtOnce * titleLength}
          onChangeText={type}
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={submit}
          onKeyPress={submitOnEnter}
          className="max-h-28 min-h-11 flex-1 rounded-sheet bg-quiet px-4 py-3"
        />
        <IconButton icon="add" variant="primary" label={t('tasks.addButton')} onPress={submit} />
      </View>
      {isPicking && (
        <AssigneeSheet
          chat={chat}
          value={assignee}
          onChange={(person) => setChosen({ ...chosen, assignee: person })}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
};

export default AddTaskLine;
