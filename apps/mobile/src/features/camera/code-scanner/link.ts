/** Kinds that open a page or a draft, and do nothing by themselves. */
const LINK = /^(https?:\/\/|mailto:|tel:|sms:|geo:)(\S+)$/i;
/** Controls and direction marks can make a link read as another. */
const UNSEEN = /[\p{Cc}\p{Cf}]/u;

/** The link to open, if the code's whole text is one. */
export function linkIn(text: string): string | null {
  const [, scheme, rest] = LINK.exec(text.trim()) ?? [];
  // QR codes often hold capitals to save room, and Android matches schemes by case.
  return scheme && rest && !UNSEEN.test(rest) ? scheme.toLowerCase() + rest : null;
}
