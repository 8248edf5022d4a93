import { api } from './client';
import { refresh, useAction } from './queries';

// What feed posts, threads and adverts have in common. `path` is the thing's own, such as `/posts/ID`.

export const useReply = (module, path) => useAction(module, (text) => api.post(`${path}/replies`, { text }));

export const deletePosted = async (module, path) => {
  await api.delete(path);
  refresh(module);
};

export const removePosted = async (module, path, reason) => {
  await api.post(`${path}/remove`, { reason });
  refresh(module);
};
