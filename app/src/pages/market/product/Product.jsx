import { useTranslation } from 'react-i18next';
import { openMenu } from '../../../components/dialogs';
import IconButton from '../../../components/IconButton';
import CartButton from '../../../components/orders/CartButton';
import Resource from '../../../components/Resource';
import Screen from '../../../components/Screen';
import { useSheet } from '../../../components/use-sheet';
import { useProduct } from '../../../controllers/discovery';
import { linkTo } from '../../../helpers/links';
import { priceLabel } from '../../../helpers/product-label';
import { shareText } from '../../../helpers/share';
import ShareProduct from '../../orders/chat/ShareProduct';
import ProductBody from './ProductBody';

const Product = ({ route }) => {
  const { t } = useTranslation();
  const query = useProduct(route.params.productId);
  const product = query.data;
  const [sheet, openSheet] = useSheet();

  const share = () =>
    openMenu({
      title: t('common.share'),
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
      ],
    });
  const actions = (
    <>
      {product && <IconButton icon="share-social-outline" label={t('common.share')} onPress={share} />}
      <CartButton />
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
