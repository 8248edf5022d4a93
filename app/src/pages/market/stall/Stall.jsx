import { useTranslation } from 'react-i18next';
import { stallPagePath } from '../../../../../domain/stalls.js';
import { openMenu } from '../../../components/dialogs';
import IconButton from '../../../components/IconButton';
import CartBar from '../../../components/orders/CartBar';
import Resource from '../../../components/Resource';
import ReportSheet from '../../../components/ReportSheet';
import Screen from '../../../components/Screen';
import { useSheet } from '../../../components/use-sheet';
import { useStallCart } from '../../../controllers/cart';
import { useStall } from '../../../controllers/discovery';
import { SERVER_URL } from '../../../helpers/settings';
import { shareText } from '../../../helpers/share';
import { useMe } from '../../../repository/session';
import StallBody from './StallBody';

const Stall = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { stallId } = route.params;
  const query = useStall(stallId);
  const stall = query.data;
  const { count } = useStallCart(stallId);
  const me = useMe();
  const [sheet, openSheet] = useSheet();

  const showOptions = () =>
    openMenu({
      title: stall.name,
      items: [
        {
          icon: 'share-social-outline',
          label: t('common.share'),
          onPress: () => shareText(`${stall.name}\n${SERVER_URL}${stallPagePath(stallId)}`),
        },
        me.id !== stall.ownerId && {
          icon: 'flag-outline',
          label: t('discovery.reportStall'),
          onPress: () => openSheet(ReportSheet, { targetType: 'stall', targetId: stallId }),
        },
      ],
    });
  const actions = stall && (
    <>
      <IconButton
        icon="search"
        label={t('discovery.searchStall')}
        onPress={() => navigation.push('MarketSearch', { stallId })}
      />
      <IconButton icon="ellipsis-vertical" label={t('common.options')} onPress={showOptions} />
    </>
  );

  return (
    <Screen title={stall?.name} actions={actions} footer={count > 0 && <CartBar stallId={stallId} />}>
      <Resource query={query}>{() => <StallBody key={stallId} stall={stall} />}</Resource>
      {sheet}
    </Screen>
  );
};

export default Stall;
