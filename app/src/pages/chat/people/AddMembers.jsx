import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import { useGoBack } from '../../../components/use-go-back';
import { addMembers, useMembers } from '../../../controllers/chat/groups';
import { toastError } from '../../../helpers/toast';
import MemberChooser from './MemberChooser';

const idsOf = (people = []) => people.map(({ id }) => id);

const AddMembers = ({ route }) => {
  const { t } = useTranslation();
  const { id } = route.params;
  const [chosen, setChosen] = useState([]);
  const add = useMutation({ mutationFn: () => addMembers(id, idsOf(chosen)), onError: toastError });
  const onSuccess = useGoBack();
  return (
    <Screen
      title={t('chat.addMembers')}
      footer={
        <Button
          title={t('chat.addToGroup')}
          disabled={chosen.length === 0}
          loading={add.isPending}
          onPress={() => add.mutate(null, { onSuccess })}
        />
      }
    >
      <MemberChooser chosen={chosen} memberIds={idsOf(useMembers(id).data)} onChange={setChosen} />
    </Screen>
  );
};

export default AddMembers;
