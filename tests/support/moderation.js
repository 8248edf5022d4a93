export const queueOf = async (judge) => (await judge.get('/moderation/queue?limit=100')).items;

export const caseAbout = async (judge, { id }) => (await queueOf(judge)).find(({ targetId }) => targetId === id);

/** `action` is `approve` or `reject`. */
export const decide = async (judge, thing, action, reason) =>
  judge.post(`/moderation/queue/${(await caseAbout(judge, thing)).id}/${action}`, { reason });

export const report = (user, targetType, { id }, reason = 'spam') =>
  user.post('/reports', { targetType, targetId: id, reason });

export const idsAt = async (user, path) => (await user.get(path)).items.map(({ id }) => id);

export const alertCodes = async (user, module) =>
  (await user.get(`/notifications?module=${module}`)).items.map(({ code }) => code).sort();

export const signInMany = (server, count, person) =>
  Promise.all(Array.from({ length: count }, () => server.signIn(person)));
