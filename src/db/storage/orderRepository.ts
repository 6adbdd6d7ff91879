import type { KeyValueStorage } from '../../services/storage/types';
import type { Order } from '../../utils/orders/order';
import { encodeRow, ORDER_PREFIX } from './format';
import { packOrder } from './orderRow';

/** Each call resolves only once the storage has taken the change. */
export interface OrderRepository {
  save(order: Order): Promise<void>;
  remove(id: string): Promise<void>;
}

/**
 * One row an order, because Android cannot read back a row over about 2 MB. There is no index row,
 * so each change is a single write, which a crash cannot leave half done.
 */
export function createOrderRepository(storage: KeyValueStorage): OrderRepository {
  return {
    save: (order) => storage.setItem(ORDER_PREFIX + order.id, encodeRow(packOrder(order))),
    remove: (id) => storage.removeItem(ORDER_PREFIX + id),
  };
}
