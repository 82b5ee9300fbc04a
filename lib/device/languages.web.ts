/** expo-localization also works out each language's number formats, which takes a slow phone 150 ms. */
export function deviceLanguages(): (string | undefined)[] {
  return navigator.languages.map((tag) => tag.split("-")[0]);
}
