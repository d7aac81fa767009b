import { createEmitter } from './createEmitter.js';

export function createFakeNetwork({ isConnected = true } = {}) {
  const changes = createEmitter();
  const network = {
    isConnected,
    subscribe(listener) {
      listener(network.isConnected);
      return changes.subscribe(listener);
    },
    refresh: () => changes.emit(network.isConnected),
    setConnected(newIsConnected) {
      network.isConnected = newIsConnected;
      changes.emit(newIsConnected);
    },
  };
  return network;
}
