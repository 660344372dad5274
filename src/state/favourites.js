import { useAtom } from 'jotai';

import { savedForAccount } from './saved';
import { useShowError } from './toast';

const favouriteLinesAtom = savedForAccount('favouriteLines', []);
const favouriteStopsAtom = savedForAccount('favouriteStops', []);

const useFavourites = (favouritesAtom) => {
  const [items, setItems] = useAtom(favouritesAtom);
  const showError = useShowError();

  const has = (id) => items.some((item) => item.id === id);
  const toggle = (item) => {
    const others = items.filter(({ id }) => id !== item.id);
    setItems(has(item.id) ? others : [...others, item]).catch(showError);
  };
  return { items, ids: items.map(({ id }) => id), has, toggle };
};

/** Each item is `{ id }`. */
export const useFavouriteLines = () => useFavourites(favouriteLinesAtom);

/** Each item is `{ id, lineId }`. */
export const useFavouriteStops = () => useFavourites(favouriteStopsAtom);
