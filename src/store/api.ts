import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { ErrorCode } from '../constants/errorMessages';
import { AppDependencies } from '../types/dependencies';
import { getErrorCode } from '../utils/errors';
import { logError } from '../utils/logger';

interface QueryError {
  code: ErrorCode;
}

/** The part of a query hook's result that a view needs. */
export interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  refetch(): unknown;
}

type Operation<Argument, Result> = (
  dependencies: AppDependencies,
  argument: Argument,
) => Promise<Result>;

type QueryFunction<Argument, Result> = (
  argument: Argument,
  context: { extra: unknown; endpoint: string },
) => Promise<{ data: Result } | { error: QueryError }>;

/*
 * Records appear in each other's lists, counts and search results, and a local query is cheap.
 * So there is one tag: any mutation refetches the queries that are mounted.
 */
const TAGS = ['StoredData'] as const;

export const api = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: TAGS,
  // Case content leaves the store with its screen, and so whenever the app locks.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

function toQueryFunction<Argument, Result>(
  operation: Operation<Argument, Result>,
): QueryFunction<Argument, Result> {
  return async (argument, { extra, endpoint }) => {
    try {
      // RTK Query types the thunk's extra argument as unknown; createStore sets it.
      const result = await operation(extra as AppDependencies, argument);
      // RTK Query rejects undefined data, so an operation without a result yields null.
      return { data: (result ?? null) as Result };
    } catch (error) {
      logError(endpoint, error);
      return { error: { code: getErrorCode(error) } };
    }
  };
}

export function defineQuery<Result, Argument = void>(
  operation: Operation<Argument, Result>,
): { queryFn: NoInfer<QueryFunction<Argument, Result>>; providesTags: typeof TAGS } {
  return { queryFn: toQueryFunction(operation), providesTags: TAGS };
}

export function defineMutation<Result, Argument = void>(
  operation: Operation<Argument, Result>,
): { queryFn: NoInfer<QueryFunction<Argument, Result>>; invalidatesTags: typeof TAGS } {
  return { queryFn: toQueryFunction(operation), invalidatesTags: TAGS };
}

/** For thunks, which change stored data without a mutation. */
export function invalidateStoredData(): ReturnType<typeof api.util.invalidateTags> {
  return api.util.invalidateTags([...TAGS]);
}
