/** Firestore's `ignoreUndefinedProperties` would also drop a map whose fields are all `undefined`. */
export function omitUndefinedFields(data: object): object {
  return JSON.parse(JSON.stringify(data)) as object;
}
