export function joinLines(...lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}
