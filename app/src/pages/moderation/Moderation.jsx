import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import TextTabs from '../../components/TextTabs';
import { useMe } from '../../repository/session';
import BlockedAccounts from './BlockedAccounts';
import Log from './Log';
import Queue from './Queue';

const TABS = { queue: Queue, blocked: BlockedAccounts, log: Log };

/** All that the user may judge or, with a `scopeId`, one community's part of it. */
const Moderation = ({ route }) => {
  const { t } = useTranslation();
  const scopeId = route.params?.scopeId;
  const isPlatformModerator = Boolean(useMe()?.roles.includes('moderator'));
  const [tab, setTab] = useState('queue');
  const tabs = Object.keys(TABS).filter((name) => name !== 'blocked' || (isPlatformModerator && !scopeId));
  const Tab = TABS[tab];
  return (
    <Screen title={t('moderation.title')}>
      <TextTabs
        tabs={tabs.map((value) => ({ value, label: t(`moderation.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <Tab scopeId={scopeId} isPlatformModerator={isPlatformModerator} />
    </Screen>
  );
};

export default Moderation;
