import { catalogueCsv, priceListText } from '../../../../../domain/catalogue-export.js';
import { stallPagePath } from '../../../../../domain/stalls.js';
import { openMenu } from '../../../components/dialogs';
import { plainDate } from '../../../helpers/format';
import { currentLanguage, t } from '../../../helpers/i18n';
import { openLink } from '../../../helpers/links';
import { SERVER_URL } from '../../../helpers/settings';
import { shareFile, shareText } from '../../../helpers/share';
import { toastError } from '../../../helpers/toast';

export const shareStall = ({ stall, products: catalogue, isLive }) => {
  const link = SERVER_URL + stallPagePath(stall.id);
  const products = catalogue.filter(({ isArchived }) => !isArchived);
  const hasProducts = products.length > 0;
  const item = (name, icon, onPress) => ({
    icon,
    label: t(`myStall.share.${name}`),
    hint: t(`myStall.share.${name}Hint`),
    onPress,
  });
  const shareList = () => shareText(priceListText({ stall, products, link }, t, currentLanguage()));
  const shareCsv = () =>
    shareFile({
      name: `catalogue-${plainDate(new Date())}.csv`,
      type: 'text/csv',
      content: catalogueCsv(products, t, currentLanguage()),
    });

  return openMenu({
    title: t('myStall.share.title'),
    items: [
      hasProducts && item('list', 'chatbubble-ellipses-outline', shareList),
      item('link', 'link-outline', () => shareText(link)),
      isLive && item('poster', 'qr-code-outline', () => openLink(`${link}/poster`)),
      hasProducts && item('csv', 'download-outline', shareCsv),
    ],
  }).catch(toastError);
};
