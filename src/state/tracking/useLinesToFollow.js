import { useState } from 'react';

import { byRelevance, ownSubscriptions } from './choices';
import { useFavouriteLines } from '../favourites';
import { useAllLines } from '../lines';
import { useSubscriptions } from '../subscriptions';
import { useUser } from '../user';

/** Every line of the organization, the likeliest first, and the `queries` that they wait for. */
export const useLinesToFollow = (options) => {
  const { governorateId } = useUser();
  const linesQuery = useAllLines(options);
  const subscriptionsQuery = useSubscriptions();
  // As they were on opening, so that a row does not jump from under the finger that stars it.
  const [favouriteLineIds] = useState(useFavouriteLines().ids);

  const ownLineIds = ownSubscriptions(subscriptionsQuery.data).map(({ lineId }) => lineId);
  const lines = byRelevance(linesQuery.data ?? [], { ownLineIds, favouriteLineIds, governorateId });
  return { queries: [linesQuery, subscriptionsQuery], lines, ownLineIds };
};
