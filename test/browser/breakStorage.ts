/** Makes a method of localStorage throw, until `window.mendStorage()` is called. */
export function breakStorage(method) {
  const working = Storage.prototype[method];
  window.mendStorage = () => (Storage.prototype[method] = working);
  Storage.prototype[method] = () => {
    throw new Error('The storage is broken');
  };
}
