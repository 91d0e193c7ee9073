/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `lines` with line breaks. */
export function joinLines(...lines: (string | false)[]): string {
  return lines.filter(Boolean).join('\n');
}
