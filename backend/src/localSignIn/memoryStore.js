// The provider's storage adapter. Sessions are never kept, so its page asks for a name every time.
export const createMemoryStore = (model) => {
  const entries = new Map();
  return {
    upsert: async (id, payload, lifeSeconds) => {
      if (model === "Session") return;
      entries.set(id, payload);
      setTimeout(() => entries.delete(id), lifeSeconds * 1000).unref();
    },
    find: async (id) => entries.get(id),
    findByUid: async () => undefined,
    consume: async (id) => {
      entries.get(id).consumed = true;
    },
    destroy: async (id) => entries.delete(id),
    revokeByGrantId: async (grantId) =>
      entries.forEach((payload, id) => payload.grantId === grantId && entries.delete(id)),
  };
};
