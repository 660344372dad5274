import { useEffect, useRef } from 'react';

/** Gives a function that reads a paged query's next page, once any read under way is done. */
export const useNextPage = ({ hasNextPage, isFetching, fetchNextPage } = {}) => {
  const isWaiting = useRef(false);

  const readNextPage = () => {
    isWaiting.current = isFetching;
    if (hasNextPage && !isFetching) fetchNextPage();
  };

  useEffect(() => {
    if (isWaiting.current) readNextPage();
  });

  return readNextPage;
};
