import type { RootState } from '@store/types';

import { api } from '../api';

export type QuerySnapshot = Parameters<typeof api.util.upsertQueryEntries>[0][number];

/** The conversations and messages slices hold and persist these endpoints' data. */
const SLICE_ENDPOINT_NAMES = [
  'listConversations',
  'conversationPages',
  'getConversation',
  'syncConversations',
  'listMessages',
  'getAccount',
];

/** Lists the cached query results, most recently fetched first. */
export function selectQuerySnapshots(state: RootState): QuerySnapshot[] {
  return Object.values(state.api.queries)
    .filter(query => query !== undefined)
    .filter(query => query.data !== undefined && !SLICE_ENDPOINT_NAMES.includes(query.endpointName))
    .sort((left, right) => (right.fulfilledTimeStamp ?? 0) - (left.fulfilledTimeStamp ?? 0))
    .map(
      query =>
        ({
          endpointName: query.endpointName,
          arg: query.originalArgs,
          value: query.data,
        }) as QuerySnapshot,
    );
}

export function restoreQueries(snapshots: QuerySnapshot[]) {
  return api.util.upsertQueryEntries(snapshots);
}
