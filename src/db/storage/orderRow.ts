import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import uniqWith from 'lodash/uniqWith';
import { z } from 'zod';
import { LINE_DEFAULTS } from '../../utils/calculation/line';
import { STATUSES, type Order } from '../../utils/orders/order';
import { decimal, lineFields, terms } from './lineSchema';

// Every launch reads all orders, so a row is kept small: a line leaves out its default values, and
// points into the row's list of terms instead of repeating its product.

const defaults: Record<string, unknown> = LINE_DEFAULTS;

export function packOrder(order: Order): unknown {
  const used = order.lines.flatMap((line) => line.savedTerms ?? []);
  const table = uniqWith(used, isEqual);
  const lines = order.lines.map(({ savedTerms, ...line }) => ({
    ...omitBy(line, (value, field) => value === defaults[field]),
    savedTerms: savedTerms && table.findIndex((candidate) => isEqual(candidate, savedTerms)),
  }));
  return { ...order, lines, terms: table };
}

const unpacked: z.ZodType<Order> = z
  .object({
    id: z.string(),
    clientLabel: z.string(),
    status: z.enum(STATUSES),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    vatRate: decimal.nullable(),
    lines: z.array(lineFields.extend({ savedTerms: z.number().nullable() })),
    terms: z.array(terms),
  })
  .refine((row) =>
    row.lines.every(({ savedTerms }) => savedTerms === null || row.terms[savedTerms]),
  )
  .transform(({ terms: table, lines, ...order }) => ({
    ...order,
    lines: lines.map((line) =>
      Object.assign(line as Omit<typeof line, 'savedTerms'>, {
        savedTerms: table[line.savedTerms ?? -1] ?? null,
      }),
    ),
  }));

export const orderRow = z.compile(unpacked);
