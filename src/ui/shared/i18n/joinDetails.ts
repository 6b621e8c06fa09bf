/** Joins the parts that have text into one line: "Pitch 3 · until 18:30". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
