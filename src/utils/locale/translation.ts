/** The keys of the English text, plus Romanian's `_few` form (2 to 19) for each plural. */
export type RomanianOf<English> = {
  [Key in keyof English]: English[Key] extends string ? string : RomanianOf<English[Key]>;
} & {
  [Key in keyof English as Key extends `${infer Stem}_one` ? `${Stem}_few` : never]: string;
};
