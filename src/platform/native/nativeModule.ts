/** The events of an Expo module. `Payloads` maps each event name to its payload. */
export interface NativeEventSource<Payloads> {
  addListener<EventName extends keyof Payloads>(
    eventName: EventName,
    listener: (payload: Payloads[EventName]) => void,
  ): {remove(): void};
}

/** Returns the `code` with which a native module rejected. */
export function getErrorCode(error: unknown): string | undefined {
  return (error as {code?: string}).code;
}
