import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList cell. FlashList throws if a row reports its size under an index that the list no
 * longer has (github.com/Shopify/flash-list/issues/2291), so a late report goes to the row's
 * present index, or nowhere once the row is gone.
 */
const ListCell = ({ onLayout, ...props }) => {
  const reportSize = useRef(null);

  useLayoutEffect(() => {
    reportSize.current = onLayout;
    return () => {
      reportSize.current = null;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => reportSize.current?.(event)} />;
};

export default ListCell;
