/** Deliberately wide: a report that says less is better than one that names a rider. */
const PRIVATE_TEXT: [RegExp, string][] = [
  [/[^\s"'<>(),;:/=]{1,64}(?:@|%40)[^\s"'<>(),;:/&]+\.[^\s"'<>(),;:/&]+/g, '[e-mail]'],
  [/\bBearer\s+\S+|\beyJ[\w.-]+|[\w-]{40,}/g, '[token]'],
  [/(\b(?:lat|lng|latitude|longitude)\W{1,4}?)-?\d[\d.]*/gi, '$1[position]'],
  [/-?\b\d{1,3}\.\d{2,}\b/g, '[number]'],
];

const redact = (text: string) => PRIVATE_TEXT.reduce((rest, [pattern, label]) => rest.replace(pattern, label), text);

/** A copy with no e-mail, token or position, and none of the attachments (a request, a cause) that might hold one. */
export function redactError(thrown: unknown): Error {
  const error = thrown instanceof Error ? thrown : new Error(String(thrown));
  return Object.assign(new Error(redact(error.message)), { name: error.name, stack: redact(error.stack ?? '') });
}
