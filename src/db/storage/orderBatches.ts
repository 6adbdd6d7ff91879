import chunk from 'lodash/chunk';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import { isCurrentFormat, ORDER_PREFIX } from './format';

/** More than a screen lists, and few enough to check between two keystrokes. */
const BATCH_SIZE = 12;

const CREATED_AT = /"createdAt":"([^"]+)"/;

/**
 * The orders' keys in the batches in which to check them, newest first, found without parsing a
 * row. The first batch also has the open order, and any row that a later release may have written.
 */
export function orderBatches(texts: ReadonlyMap<string, string>, openId = ''): string[][] {
  const rows = [...texts]
    .filter(([key]) => key.startsWith(ORDER_PREFIX))
    .map(([key, text]) => ({
      key,
      createdAt: CREATED_AT.exec(text)?.[1],
      isUrgent: key === ORDER_PREFIX + openId || !isCurrentFormat(text),
    }));
  const [urgent, others] = partition(rows, 'isUrgent');
  const [newest = [], ...older] = chunk(orderBy(others, 'createdAt', 'desc'), BATCH_SIZE);
  return [[...urgent, ...newest], ...older].map((batch) => batch.map(({ key }) => key));
}
