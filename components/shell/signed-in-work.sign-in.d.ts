// On the web this arrives with the second script and its texts, so tsconfig.sign-in.json does not look inside it.
export declare function SignedInWork(): null;
