const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

function withinLimit(row) {
  if (Buffer.byteLength(row) > ANDROID_ROW_LIMIT) throw new Error('Row too big');
  return row;
}

/**
 * AsyncStorage as Android has it: calls run in order, and a row over 2 MB is refused. `before` runs
 * ahead of each call, and can delay it or make it fail.
 */
export function memoryStorage(rows = new Map()) {
  let queue = Promise.resolve();
  const inTurn = (call, key, effect) => {
    const result = queue.then(() => storage.before(call, key)).then(effect);
    queue = result.catch(() => undefined);
    return result;
  };
  const write = (call, key, effect) =>
    inTurn(call, key, () => {
      effect();
      storage.written.push(key);
    });

  const storage = {
    rows,
    written: [],
    before: () => undefined,
    idle: () => queue,
    getAllKeys: () => inTurn('getAllKeys', '', () => [...rows.keys()]),
    multiGet: (keys) =>
      inTurn('multiGet', '', () => keys.map((key) => [key, withinLimit(rows.get(key))])),
    removeItem: (key) => write('removeItem', key, () => rows.delete(key)),
    setItem: (key, value) => write('setItem', key, () => rows.set(key, withinLimit(value))),
  };
  return storage;
}

/** A `before` hook that makes the named calls fail. */
export const failing =
  (...calls) =>
  (call) => {
    if (calls.includes(call)) throw new Error(`${call} failed`);
  };
