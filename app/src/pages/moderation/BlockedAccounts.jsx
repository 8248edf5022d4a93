import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import PagedList from '../../components/PagedList';
import ReasonSheet from '../../components/posting/ReasonSheet';
import Row from '../../components/Row';
import { useSheet } from '../../components/use-sheet';
import { judgeAccount, useBlockedAccounts } from '../../controllers/moderation';
import { personName } from '../../helpers/person-name';

const BlockedAccounts = () => {
  const { t } = useTranslation();
  const blocked = useBlockedAccounts();
  const [sheet, openSheet] = useSheet();

  const renderAccount = ({ item }) => {
    const title = t('moderation.unblockNamed', { name: personName(item) });
    const action = t('moderation.unblock');
    const ask = () =>
      openSheet(ReasonSheet, { title, action, onConfirm: (reason) => judgeAccount(item.id, 'unblock', reason) });
    return (
      <Row
        start={<Avatar name={item.name} url={item.photoUrl} size={40} />}
        title={personName(item)}
        end={<Button small variant="tint" title={action} label={title} onPress={ask} />}
      />
    );
  };

  return (
    <>
      <PagedList
        query={blocked}
        renderItem={renderAccount}
        empty={{ icon: 'ban-outline', message: t('moderation.noneBlocked') }}
      />
      {sheet}
    </>
  );
};

export default BlockedAccounts;
