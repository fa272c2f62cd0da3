import { z } from 'zod';

/** A calendar date, `YYYY-MM-DD`. It has no time zone and is never converted through UTC. */
export type LocalDate = string;
/** A calendar month, `YYYY-MM`. */
export type LocalMonth = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
export const timestampSchema = z.number();

export const DATE_PRECISIONS = ['day', 'month', 'year'] as const;
export type DatePrecision = (typeof DATE_PRECISIONS)[number];
