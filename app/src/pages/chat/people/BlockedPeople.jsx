import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import PagedList from '../../../components/PagedList';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import { useBlockedPeople, useSetBlocked } from '../../../controllers/blocks';
import { toastError } from '../../../helpers/toast';

const BlockedPeople = () => {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useSetBlocked();
  return (
    <Screen title={t('chat.blockedPeople')}>
      <PagedList
        query={useBlockedPeople()}
        empty={{ icon: 'shield-checkmark-outline', message: t('chat.nobodyBlocked') }}
        renderItem={({ item: { id, name, photoUrl } }) => (
          <Row
            start={<Avatar name={name} url={photoUrl} size={44} />}
            title={name}
            end={
              <Button
                small
                variant="tint"
                title={t('chat.unblock')}
                loading={isPending && variables.userId === id}
                onPress={() => mutate({ userId: id, blocked: false }, { onError: toastError })}
              />
            }
          />
        )}
      />
    </Screen>
  );
};

export default BlockedPeople;
