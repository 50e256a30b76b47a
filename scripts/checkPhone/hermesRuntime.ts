/** What Hermes 250829098, React Native 0.86 and Expo 57 provide. Review these lists when upgrading one of them. */

/** Beyond the globals of ECMAScript 2021. The app's own code may use no other. */
export const HOST_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'atob',
  'Blob',
  'btoa',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'console',
  'crypto',
  'DOMException',
  'fetch',
  'FormData',
  'Intl',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
  'structuredClone',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'WebSocket',
  'XMLHttpRequest',
];

/** A global, a property of a global, or, with `*`, a method of any object. */
export const MISSING_APIS = [
  '*.getOrInsert',
  '*.getOrInsertComputed',
  '*.toSorted',
  '*.transferToFixedLength',
  'Array.fromAsync',
  'AsyncDisposableStack',
  'Atomics',
  'crypto.getRandomValues',
  'crypto.randomUUID',
  'crypto.subtle',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Iterator',
  'JSON.rawJSON',
  'Map.groupBy',
  'Math.sumPrecise',
  'Object.groupBy',
  'RegExp.escape',
  'SharedArrayBuffer',
  'Temporal',
  'Uint8Array.fromBase64',
  'Uint8Array.fromHex',
  'WebAssembly',
];

/** The package that index.js imports to provide a missing API. */
export const POLYFILLS: Record<string, string> = {
  'crypto.getRandomValues': 'react-native-get-random-values',
  'Intl.PluralRules': 'intl-pluralrules',
};

/** Missing APIs that a package tests for, or needs only for a feature that the app does not use. */
export const GUARDED_APIS: Record<string, string[]> = {
  buffer: ['SharedArrayBuffer'],
  // Its `list` and `relativetime` formats would throw.
  i18next: ['Intl.ListFormat', 'Intl.Locale', 'Intl.RelativeTimeFormat'],
  'onnxruntime-common': ['SharedArrayBuffer'],
  uuid: ['crypto.randomUUID'],
  'whatwg-url-minimum': ['Iterator'],
};
