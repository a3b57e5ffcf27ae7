/** The keys of an English catalogue with any text, so that a missing or extra key is a type error. */
export type Translation<Catalogue> = {
  [Key in keyof Catalogue]: Catalogue[Key] extends string ? string : Translation<Catalogue[Key]>;
};
