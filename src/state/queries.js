import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from './api';

const itemsOf = (list) => list.items;
const itemsOfPages = ({ pages }) => pages.flatMap(itemsOf);
const firstPageOf = (list) =>
  list && { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) };

/** The server's answer to `GET path`: cached first, refreshed behind. Its query key is `[path]`. */
export const useRecord = (path, options) => {
  const callApi = useApi();
  return useQuery({ queryKey: [path], queryFn: () => callApi(`GET ${path}`), ...options });
};

/** The same for a whole list. Its `data` is the items. */
export const useList = (path, options) => useRecord(path, { select: itemsOf, ...options });

/** The same for a paged list. Its `data` is the items of every page read so far. */
export const usePagedList = (path, options) => {
  const callApi = useApi();
  return useInfiniteQuery({
    queryKey: [path],
    queryFn: ({ pageParam }) => callApi(`GET ${path}`, undefined, { params: { after: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: itemsOfPages,
    ...options,
  });
};

/** A paged list on the screen that scrolls it. A refresh reads every page, so leaving keeps one. */
export const useScrolledList = (path) => {
  const queryClient = useQueryClient();
  useEffect(() => () => queryClient.setQueryData([path], firstPageOf), [queryClient, path]);
  return usePagedList(path);
};
