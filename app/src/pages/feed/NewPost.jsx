import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { problemWithPost } from '../../../../domain/feed.js';
import { FEED_LIMITS } from '../../../../domain/limits/feed.js';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import { choosePhotos } from '../../components/choose-photos';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import Picture from '../../components/Picture';
import CharactersLeft from '../../components/posting/CharactersLeft';
import PostingRefusal from '../../components/posting/PostingRefusal';
import Screen from '../../components/Screen';
import { useSheet } from '../../components/use-sheet';
import { usePostDraft, usePublishPost } from '../../controllers/feed';
import { toast, toastError } from '../../helpers/toast';
import { useMe } from '../../repository/session';
import ProductLine from './ProductLine';
import ProductPicker from './ProductPicker';

const NewPost = ({ navigation }) => {
  const { t } = useTranslation();
  const me = useMe();
  const { draft, change, setPhoto } = usePostDraft();
  const publish = usePublishPost();
  const [sheet, openSheet] = useSheet();
  const { text, imageUrl, products } = draft;
  const productIds = products.map(({ id }) => id);

  const addPhoto = async () => {
    const [photo] = await choosePhotos();
    if (photo) await setPhoto(photo.uri).catch(toastError);
  };
  const tagProduct = () =>
    openSheet(ProductPicker, {
      takenIds: productIds,
      onPick: (product) => change({ products: [...products, product] }),
    });
  const untag = (id) => change({ products: products.filter((product) => product.id !== id) });
  const onSuccess = () => {
    toast(t('posting.posted'));
    navigation.popTo('Home', { screen: 'Feed', params: { tag: undefined, sort: undefined } });
  };

  const footer = (
    <>
      <PostingRefusal error={publish.error} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Chip icon="image-outline" label={t('common.photo')} onPress={addPhoto} />
        <Chip
          icon="pricetag-outline"
          label={t('feed.tagProduct')}
          disabled={products.length >= FEED_LIMITS.productsPerPost}
          onPress={tagProduct}
        />
        <View className="grow items-end">
          <CharactersLeft text={text} />
        </View>
      </View>
      <Button
        title={t('posting.post')}
        disabled={Boolean(problemWithPost({ text, imageUrl, productIds }))}
        loading={publish.isPending}
        onPress={() => publish.mutate(draft, { onSuccess })}
      />
    </>
  );

  return (
    <Screen scroll title={t('feed.newPost')} footer={footer}>
      <View className="grow flex-row gap-3">
        <Avatar name={me?.name} url={me?.photoUrl} size={40} />
        <Input
          multiline
          autoFocus
          textAlignVertical="top"
          aria-label={t('feed.prompt')}
          placeholder={t('feed.prompt')}
          value={text}
          maxLength={FEED_LIMITS.textLength}
          readOnly={publish.isPending}
          onChangeText={(typed) => change({ text: typed })}
          className="min-h-32 flex-1 px-0 pt-2"
        />
      </View>
      {Boolean(imageUrl) && (
        <Picture url={imageUrl} label={t('common.photo')} className="h-44 rounded-card">
          <IconButton
            icon="close"
            variant="overlay"
            label={t('feed.removePhoto')}
            className="absolute end-2 top-2"
            onPress={() => setPhoto(null)}
          />
        </Picture>
      )}
      {products.map((product) => (
        <ProductLine
          key={product.id}
          product={product}
          className="rounded-card border border-hairline"
          end={
            <IconButton
              icon="close"
              color="secondary"
              label={t('feed.untag', { title: product.title })}
              onPress={() => untag(product.id)}
            />
          }
        />
      ))}
      {sheet}
    </Screen>
  );
};

export default NewPost;
