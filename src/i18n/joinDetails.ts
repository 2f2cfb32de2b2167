/** Joins the parts that are present into one line: "Adalimumab · Mom". */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
