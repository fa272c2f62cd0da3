import { z } from 'zod';
import { SqlValue } from '../types/database';

export const booleanColumn = z.number().transform(value => value !== 0);

export function createJsonColumn<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z
    .string()
    .transform((json): unknown => JSON.parse(json))
    .pipe(schema);
}

/** Stores a boolean as 0 or 1, and an array or object as JSON. */
export function toColumnValue(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') {
    return value;
  }
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

export function toColumnName(propertyName: string): string {
  return propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

// Every query converts the same few column names.
const propertyNames = new Map<string, string>();

export function toPropertyName(columnName: string): string {
  let propertyName = propertyNames.get(columnName);
  if (propertyName === undefined) {
    propertyName = columnName.replace(/_([a-z])/g, (_match, letter: string) =>
      letter.toUpperCase(),
    );
    propertyNames.set(columnName, propertyName);
  }
  return propertyName;
}
