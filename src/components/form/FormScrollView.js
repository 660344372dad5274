import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView } from 'react-native';

const ScrollToView = createContext(() => {});

/** Gives a function that brings a view to the top of the FormScrollView around it, if any. */
export const useScrollToView = () => useContext(ScrollToView);

const FormScrollView = (props) => {
  const scrollView = useRef(null);

  const scrollToView = useCallback((view) => {
    view.measureLayout(scrollView.current.getInnerViewRef(), (x, y) =>
      scrollView.current?.scrollTo({ y })
    );
  }, []);

  return (
    <ScrollToView value={scrollToView}>
      <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" {...props} />
    </ScrollToView>
  );
};

export default FormScrollView;
