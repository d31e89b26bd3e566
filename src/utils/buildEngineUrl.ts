const UNPAIRED_SURROGATE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

/** Replaces `{q}` in `urlTemplate` with `query`, encoded as one URL component. */
export function buildEngineUrl(urlTemplate: string, query: string): string {
  // encodeURIComponent throws on an unpaired surrogate.
  const wellFormedQuery = query.replace(UNPAIRED_SURROGATE, '$1');
  return urlTemplate.replace('{q}', encodeURIComponent(wellFormedQuery));
}
