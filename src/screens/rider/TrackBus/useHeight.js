import { useState } from 'react';

/** A view's height, and the `onLayout` that measures it. */
export const useHeight = () => {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))];
};
