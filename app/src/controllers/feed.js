import { useMutation } from '@tanstack/react-query';
import { toastError } from '../helpers/toast';
import { dropKeptFile, isKeptFile, keepFile } from '../repository/files';
import { api } from './client';
import { changeDraft, clearDraft, useDraft } from './drafts';
import { queryClient, queryKey, refresh, useAction, useList, useResource } from './queries';
import { upload } from './uploads';

const DRAFT = 'post';
const BLANK = { text: '', imageUrl: null, products: [] };

// The `id` spares the lists when only one post's replies have changed.
export const usePosts = (params) => useList('feed', '/posts', { params, id: 'list' });
export const useTrendingTags = (country) =>
  useResource('feed', '/trending', { params: { country }, id: 'list' }).data?.items ?? [];
export const useReplies = (id) => useList('feed', `/posts/${id}/replies`, { id });

const listedPost = (id) =>
  queryClient
    .getQueriesData({ queryKey: ['feed'] })
    .flatMap(([, data]) => data?.pages?.flatMap(({ items }) => items) ?? [])
    .find((post) => post.id === id);

/** A post that a list has brought opens at once, and opens offline. */
export const usePost = (id) => {
  const query = useResource('feed', `/posts/${id}`, { id });
  return query.data || query.error?.permanent ? query : { ...query, data: listedPost(id) };
};

/** Fetches the newest posts, without paying again for each page that has been scrolled through. */
export const reloadFeed = (params) => {
  queryClient.setQueryData(
    [...queryKey('feed', '/posts', params), 'list'],
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
  return refresh('feed');
};

const showEverywhere = (id, changes) => {
  const patch = (post) => (post.id === id ? { ...post, ...changes } : post);
  const patchPage = (page) => ({ ...page, items: page.items.map(patch) });
  queryClient.setQueriesData(
    { queryKey: ['feed'] },
    (data) => data && (data.pages ? { ...data, pages: data.pages.map(patchPage) } : patch(data)),
  );
};

/** Shows at once, refetches nothing, and is taken back if it fails. */
export const useToggleLike = (id) =>
  useMutation({
    scope: { id: `like ${id}` },
    mutationFn: ({ isLiked }) => (isLiked ? api.delete(`/posts/${id}/like`) : api.put(`/posts/${id}/like`, {})),
    onMutate: ({ isLiked, likeCount }) =>
      showEverywhere(id, { isLiked: !isLiked, likeCount: likeCount + (isLiked ? -1 : 1) }),
    onError: (error, { isLiked, likeCount }) => {
      showEverywhere(id, { isLiked, likeCount });
      toastError(error);
    },
  }).mutate;

const release = (imageUrl) => isKeptFile(imageUrl) && dropKeptFile(imageUrl);

export const usePostDraft = () => {
  const draft = useDraft(DRAFT, BLANK);
  const setPhoto = async (uri) => {
    changeDraft(DRAFT, { imageUrl: uri && (await keepFile(uri)), uploadedUrl: null });
    release(draft.imageUrl);
  };
  return { draft, change: (changes) => changeDraft(DRAFT, changes), setPhoto };
};

export const usePublishPost = () =>
  useAction('feed', async ({ text, imageUrl, uploadedUrl, products }) => {
    // Remembered, so that another try after a refusal does not send the photo again.
    const url = imageUrl && (uploadedUrl ?? (await upload({ uri: imageUrl, purpose: 'public' })).url);
    changeDraft(DRAFT, { uploadedUrl: url });
    await api.post('/posts', { text, imageUrl: url, productIds: products.map(({ id }) => id) });
    clearDraft(DRAFT);
    release(imageUrl);
  });
