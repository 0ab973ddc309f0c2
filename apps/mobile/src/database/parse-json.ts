/** Returns undefined for corrupt `json`, so that one damaged row hides no other. */
export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}
