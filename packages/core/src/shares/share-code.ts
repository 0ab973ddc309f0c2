/** Crockford base32. */
export const SHARE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SHARE_CODE_LENGTH = 8;
export const SHARE_CODE_PATTERN = new RegExp(`^[${SHARE_CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}$`);

// The leading `.*` selects the last match, because the plan's name precedes it in a share message.
const LINK_PATTERN = /^.*\/s\/([0-9a-z-]+)/is;
const LABELLED_CODE_PATTERN = /^.*\bcode:?\s+([0-9a-z]{4}\W?[0-9a-z]{4})\b/is;
const SEPARATOR_PATTERN = /[\s\u200B\u2010-\u2015-]/g;

function normalizeCode(text: string): string {
  return text.toUpperCase().replace(SEPARATOR_PATTERN, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

/** Finds the code in a typed code, a share link or a share message. */
export function parseShareCode(text: string): string | undefined {
  return [text, LINK_PATTERN.exec(text)?.[1], LABELLED_CODE_PATTERN.exec(text)?.[1]]
    .map((candidate) => normalizeCode(candidate ?? ''))
    .find((code) => SHARE_CODE_PATTERN.test(code));
}

/** Groups `code` for reading: "7K3M-9QXD". */
export function formatShareCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function formatShareMessage(share: { planName: string; code: string; url: string }): string {
  return [
    `Try my hangboard plan “${share.planName}”: ${share.url}`,
    `Or import it in Hangboard Training Planner with the code ${formatShareCode(share.code)}`,
  ].join('\n');
}
