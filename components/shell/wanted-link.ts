// The link that someone opened before they were asked to sign in.
let wanted: string | undefined;

export function rememberLink(href: string | undefined): void {
  wanted = href;
}

export function wantedLink(): string | undefined {
  return wanted;
}
