import { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import common from '../styles/common';

const SetDialogCount = createContext(() => {});

/** Takes the screens out of a screen reader's reach while the calling dialog is open. */
export const useCoverScreens = () => {
  const setDialogCount = useContext(SetDialogCount);

  useEffect(() => {
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [setDialogCount]);
};

/** Draws dialogs over its screens. Paper's own host lets TalkBack wander behind them. */
const DialogHost = ({ children }) => {
  const [dialogCount, setDialogCount] = useState(0);

  return (
    <SetDialogCount value={setDialogCount}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={dialogCount > 0} style={common.fill}>
          {children}
        </View>
      </Portal.Host>
    </SetDialogCount>
  );
};

export default DialogHost;
