import { atom, useAtomValue, useStore } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import { useIsOffline } from './connection';
import { useDevice } from './device';
import { isForegroundAtom } from './foreground';
import { usableTokenAtom } from './session';
import { keepSocketOpen } from '../api/keepSocketOpen';

/** The app's one socket. It is null in the background and offline. */
export const socketAtom = atom(null);

export const useSocketConnection = () => {
  const store = useStore();
  const { server } = useDevice();
  const isForeground = useAtomValue(isForegroundAtom);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isForeground || isOffline) return undefined;
    const getToken = (refusedToken) => store.set(usableTokenAtom, refusedToken);
    const { socket, close } = keepSocketOpen(server, getToken);
    store.set(socketAtom, socket);
    return () => {
      store.set(socketAtom, null);
      close();
    };
  }, [store, server, isForeground, isOffline]);
};

export const useSocketEvent = (name, handler) => {
  const socket = useAtomValue(socketAtom);
  const onEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (payload) => onEvent(payload);
    socket?.on(name, listener);
    return () => socket?.off(name, listener);
  }, [socket, name]);
};
