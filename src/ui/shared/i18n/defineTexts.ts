/** Checks that the Dutch texts have exactly the keys of the English ones. */
export function defineTexts<Texts>(texts: { en: Texts; nl: NoInfer<Texts> }): {
  en: Texts;
  nl: Texts;
} {
  return texts;
}
