/** What a phone knew when it recorded an action. The server does not hold later changes against it. */
export const seenOf = (visit) => ({
  visitVersion: visit.version,
  siteId: visit.site.id,
  siteVersion: visit.site.version,
  templateId: visit.templateId,
  templateVersion: visit.templateVersion,
});
