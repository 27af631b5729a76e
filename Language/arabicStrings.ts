// The type that makes a missing Arabic key, or a missing Arabic plural form, a compile error.
type ArabicPluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

export type ArabicStrings<English> = {
  [
    Key in keyof English as Key extends `${infer Base}_other` ? `${Base}_${ArabicPluralForm}` : Key
  ]: English[Key] extends string ? string : ArabicStrings<English[Key]>;
};
