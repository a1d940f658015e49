export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Returns whether a listener received `value`. */
    emit(value: Value): boolean {
      listeners.forEach(listener => listener(value));
      return listeners.size > 0;
    },
  };
}
