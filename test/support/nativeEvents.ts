import {EventEmitter} from 'node:events';
import {jest} from '@jest/globals';
import {AppState} from 'react-native';

/** The event methods of a native module. */
export function createNativeEvents() {
  const emitter = new EventEmitter();
  return {
    addListener(eventName: string, listener: (payload: never) => void) {
      const callListener = (payload: unknown) => listener(payload as never);
      emitter.on(eventName, callListener);
      return {remove: () => emitter.off(eventName, callListener)};
    },
    emit: (eventName: string, payload?: unknown) =>
      emitter.emit(eventName, payload),
    hasListeners: () => emitter.eventNames().length > 0,
  };
}

/** Returns the function that changes the app's state. */
export function mockAppState() {
  const events = createNativeEvents();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation(events.addListener);
  return (state: string) => events.emit('change', state);
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
