/** The Chinese counterpart of an English resource: the same keys, less the singular forms, which Chinese lacks. */
export type Translation<Resource> = {
  [
    Key in keyof Resource as Exclude<Key, `${string}_one`>
  ]: Resource[Key] extends string ? string : Translation<Resource[Key]>;
};
