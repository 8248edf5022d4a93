import { useTranslation } from 'react-i18next';
import { openMenu } from '../../../components/dialogs';
import IconButton from '../../../components/IconButton';
import CartButton from '../../../components/orders/CartButton';
import ReportSheet from '../../../components/ReportSheet';
import Resource from '../../../components/Resource';
import Screen from '../../../components/Screen';
import { useSheet } from '../../../components/use-sheet';
import { useProduct } from '../../../controllers/discovery';
import { linkTo } from '../../../helpers/links';
import { priceLabel } from '../../../helpers/product-label';
import { shareText } from '../../../helpers/share';
import ShareProduct from '../../orders/chat/ShareProduct';
import { useMe } from '../../../repository/session';
import ProductBody from './ProductBody';

const Product = ({ route }) => {
  const { t } = useTranslation();
  const query = useProduct(route.params.productId);
  const product = query.data;
  const me = useMe();
  const [sheet, openSheet] = useSheet();

  const showOptions = () =>
    openMenu({
      title: product.title,
      items: [
        {
          icon: 'chatbubbles-outline',
          label: t('discovery.sendInChat'),
          onPress: () => openSheet(ShareProduct, { productId: product.id }),
        },
        {
          icon: 'link-outline',
          label: t('discovery.shareLink'),
          onPress: () => shareText(`${product.title}: ${priceLabel(product)}\n${linkTo(`/products/${product.id}`)}`),
        },
        me.id !== product.stall.ownerId && {
          icon: 'flag-outline',
          label: t('discovery.reportProduct'),
          onPress: () => openSheet(ReportSheet, { targetType: 'product', targetId: product.id }),
        },
      ],
    });
  const actions = (
    <>
      <CartButton />
      {product && <IconButton icon="ellipsis-vertical" label={t('common.options')} onPress={showOptions} />}
    </>
  );

  return (
    <Screen title={product?.stall.name} actions={actions}>
      <Resource query={query}>{() => <ProductBody key={product.id} product={product} />}</Resource>
      {sheet}
    </Screen>
  );
};

export default Product;
