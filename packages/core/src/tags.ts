/** Tags that are stored as identifiers and translated for display. Any other tag is the user's own text. */
export const BUILT_IN_TAGS = [
  'trip',
  'business_journey',
  'life_abroad',
] as const;

type BuiltInTag = (typeof BUILT_IN_TAGS)[number];

export function isBuiltInTag(tag: string): tag is BuiltInTag {
  return BUILT_IN_TAGS.some(builtInTag => builtInTag === tag);
}
