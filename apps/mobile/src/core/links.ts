/** Kinds that open a page or a draft, and do nothing by themselves. */
const LINK = /^(https?:\/\/|mailto:|tel:|sms:|geo:)(\S+)$/i;
/** Controls and direction marks can make a link read as another. */
const UNSEEN = /[\p{Cc}\p{Cf}]/u;
/** What older makers of codes put before an address. */
const LABEL = /^(URL:|URLTO:[^:]*:)\s*/i;
/** An address with no scheme. Without `www.`, a path or a label, it could be a file's name. */
const BARE = /^([a-z\d-]+\.)+[a-z]{2,}(:\d+)?([/?#]\S*)?$/i;

/** The link to open, if the whole text is one. */
export function linkIn(text: string): string | null {
  const whole = text.trim();
  const address = whole.replace(LABEL, '');
  const isBare = BARE.test(address) && (address !== whole || /^www\.|\//i.test(address));
  const [, scheme, rest] = LINK.exec(isBare ? `https://${address}` : address) ?? [];
  // QR codes often hold capitals to save room, and Android matches schemes by case.
  return scheme && rest && !UNSEEN.test(rest) ? scheme.toLowerCase() + rest : null;
}
