import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mayRunRound } from '../../../../../domain/tasks/permissions.js';
import { roundTotals, SHARE_STATUSES } from '../../../../../domain/tasks/rounds.js';
import { foldForSearch } from '../../../../../domain/text.js';
import Chips from '../../../components/Chips';
import { confirm } from '../../../components/dialogs';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import { useLatest } from '../../../components/use-latest';
import { roundList, setShareDone, useShares } from '../../../controllers/tasks/rounds';
import { toastError } from '../../../helpers/toast';
import RefusedChange from '../RefusedChange';
import { useToday } from '../use-today';
import { nameOf, statusText } from '../wording';
import MyShare from './MyShare';
import RoundActions from './RoundActions';
import RoundSummary from './RoundSummary';
import ShareRow from './ShareRow';

const SEARCH_FROM = 10;

/** One turn of a round, as a treasurer's book: the totals, then every member by name. */
const RoundBook = ({ chat, round }) => {
  const { t } = useTranslation();
  const today = useToday(chat.timeZone);
  const shares = useShares(round);
  const [filter, setFilter] = useState('all');
  const [search, setSearch] = useState('');
  const isRunner = mayRunRound(round, chat.me);
  const { memberCount } = roundTotals(round);

  const byName = useMemo(
    () =>
      shares.items
        .map((share) => [foldForSearch(share.person.name), share])
        .sort(([a], [b]) => Number(a > b) - Number(a < b)),
    [shares.items],
  );
  const wanted = foldForSearch(search);
  const shown = byName
    .filter(([name, { status }]) => name.includes(wanted) && [status, 'all'].includes(filter))
    .map(([, share]) => share);

  const setShare = useLatest(async (share, done) => {
    const isAnothersTick = isRunner && !done && share.id !== chat.me.id;
    const question = { title: t('rounds.untickTitle', { name: nameOf(share.person) }), action: t('rounds.untick') };
    if (isAnothersTick && !(await confirm({ ...question, destructive: true }))) return;
    await setShareDone(round, share, chat.me, done).catch(toastError);
  });

  const option = (value, name, total) => ({ value, label: t('tasks.group', { name, total }) });
  const filters = [
    option('all', t('rounds.everyone'), memberCount),
    ...SHARE_STATUSES.filter((status) => status !== 'waiting' || round.needsConfirmation).map((status) =>
      option(status, statusText(status, round), round[`${status}Count`]),
    ),
  ];

  return (
    <Screen
      title={t('rounds.round')}
      subtitle={chat.title}
      actions={<RoundActions chat={chat} round={round} shares={byName.map(([, share]) => share)} />}
      footer={round.myStatus && <MyShare round={round} me={chat.me} />}
    >
      <RefusedChange lists={[roundList(chat.id)]} />
      <PagedList
        // A round that is still on its way to the server has no shares to load yet.
        query={round.rev ? shares : { ...shares, data: [] }}
        items={shown}
        header={
          <View className="gap-1 pb-1">
            <RoundSummary round={round} today={today} isRunner={isRunner} />
            <Chips options={filters} value={filter} onChange={setFilter} />
            {memberCount >= SEARCH_FROM && (
              <SearchField
                className="mx-4"
                placeholder={t('tasks.searchMembers')}
                value={search}
                onChangeText={setSearch}
              />
            )}
          </View>
        }
        renderItem={({ item }) => (
          <ShareRow share={item} statusLabel={statusText(item.status, round)} mayConfirm={isRunner} onSet={setShare} />
        )}
        empty={{ icon: 'people-outline', message: t(round.rev ? 'rounds.nobody' : 'rounds.unsent') }}
      />
    </Screen>
  );
};

export default RoundBook;
