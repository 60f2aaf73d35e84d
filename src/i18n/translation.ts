/** The Japanese counterpart of English texts: the same keys, without singular (`_one`) forms. */
export type Translation<Texts> = {
  [Key in keyof Texts as Key extends `${string}_one` ? never : Key]: Texts[Key] extends string
    ? string
    : Translation<Texts[Key]>;
};
