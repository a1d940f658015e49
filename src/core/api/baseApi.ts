import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import type { BaseQueryFn, FetchArgs, FetchBaseQueryError } from '@reduxjs/toolkit/query/react';

import { CACHE, NETWORK } from '@shared/constants';

import type { Services } from '../services/types';
import { tokenRejected } from './apiActions';

// RootState includes this API's reducer, so naming it here would make the types circular.
interface StateWithToken {
  session: { token: string | null };
}

const sendRequest: BaseQueryFn<string | FetchArgs, unknown, FetchBaseQueryError> = async (
  request,
  queryApi,
  options,
) => {
  const { services } = queryApi.extra as { services: Services };
  const { token } = (queryApi.getState() as StateWithToken).session;
  const result = await fetchBaseQuery({
    baseUrl: services.serverUrl,
    timeout: NETWORK.REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  })(request, queryApi, options);

  if (token && result.error?.status === 401) {
    queryApi.dispatch(tokenRejected(token));
  }
  return result;
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  keepUnusedDataFor: CACHE.UNUSED_QUERY_RETENTION_SECONDS,
  refetchOnMountOrArgChange: CACHE.QUERY_MAX_AGE_SECONDS,
  endpoints: () => ({}),
});
