/** Imports a module of dev/public/vendor with the browser's own loader. See scripts/copyBrowserLibraries.mjs. */
export function importVendorModule<Module>(
  modulePath: string,
): Promise<Module> {
  return import(/* @metro-ignore */ `/vendor/${modulePath}`);
}
