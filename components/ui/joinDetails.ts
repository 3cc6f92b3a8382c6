/** Joins the parts of a caption with middle dots, omitting empty ones. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
