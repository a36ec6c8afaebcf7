/** Each tab has its own session storage, so two tabs can be a rider and a driver. */
export const secureStorage = {
  get: async (key) => sessionStorage.getItem(key),
  set: async (key, value) => sessionStorage.setItem(key, value),
  remove: async (key) => sessionStorage.removeItem(key),
};
