/** `Yesterday 21:00 · Business`. Empty parts are left out. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
