/** The stand-ins for `createPlatformServices`. */
export function createFakePlatform(isInitiallyConnected: boolean) {
  const listeners = new Set<(isConnected: boolean) => void>();
  return {
    network: {
      subscribe(listener) {
        listeners.add(listener);
        listener(isInitiallyConnected);
        return () => listeners.delete(listener);
      },
      setConnected: (isConnected: boolean) =>
        listeners.forEach((listener) => listener(isConnected)),
    },
  };
}
