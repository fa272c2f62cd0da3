import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { DATE_ORDERS, DateOrder } from '../../src/types/chat';

const USAGE = 'Usage: npm run -s report -- --output FILE.pdf [--date-order dmy|mdy] INPUT...';

export interface CommandArguments {
  outputPath: string;
  inputPaths: string[];
  dateOrder?: DateOrder;
}

/** Resolves every path against `baseDirectory`. */
export function parseArguments(args: string[], baseDirectory: string): CommandArguments {
  const { values, positionals } = parseArgs({
    args,
    options: { output: { type: 'string' }, 'date-order': { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.output || positionals.length === 0) {
    throw new Error(`--output and at least one INPUT are required\n${USAGE}`);
  }
  const dateOrder = DATE_ORDERS.find(order => order === values['date-order']);
  if (dateOrder !== values['date-order']) {
    throw new Error(`--date-order ${values['date-order']} is not one of ${DATE_ORDERS.join(', ')}`);
  }
  return {
    outputPath: resolve(baseDirectory, values.output),
    inputPaths: positionals.map(path => resolve(baseDirectory, path)),
    dateOrder,
  };
}
