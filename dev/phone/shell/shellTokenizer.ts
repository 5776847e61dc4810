/** `glob` is unquoted text, in which `*` expands. */
export type WordPart = { kind: 'literal' | 'glob' | 'variable'; text: string };
export type Word = WordPart[];

export type Token =
  | { kind: 'operator'; text: string }
  | { kind: 'redirection'; descriptor: number; text: string }
  | { kind: 'word'; text: string; word: Word };

export class ShellSyntaxError extends Error {}

const BLANK_PATTERN = /^(?:[ \t\r]+|\\\n|#[^\n]*)/;
const REDIRECTION_PATTERN = /^(\d?)(>>|>&|>|<)/;
const OPERATOR_PATTERN = /^(?:&&|\|\||[\n;&|()])/;
const WORD_PATTERN = /^(?:'[^']*'|"(?:\\[^]|[^"\\])*"|\\[^]|[^ \t\r\n;&|()<>'"\\])+/;
const WORD_SEGMENT_PATTERN = /'[^']*'|"(?:\\[^]|[^"\\])*"|\\[^]|[^'"\\]+/g;
const EXPANSION_PATTERN = /(\\[$`"\\]|\$\{\w+\}|\$\w+|\$\?|\$\(|`)/;

function parseExpansions(text: string, textKind: 'literal' | 'glob'): WordPart[] {
  return text.split(EXPANSION_PATTERN).map((piece, index): WordPart => {
    const isExpansion = index % 2 === 1;
    if (!isExpansion) return { kind: textKind, text: piece };
    if (piece.startsWith('\\')) return { kind: 'literal', text: piece.slice(1) };
    if (piece === '$(' || piece === '`') {
      throw new ShellSyntaxError('command substitution is not simulated');
    }
    return { kind: 'variable', text: piece.replace(/[${}]/g, '') };
  });
}

function parseWord(text: string): Word {
  return (text.match(WORD_SEGMENT_PATTERN) ?? []).flatMap((segment): WordPart[] => {
    if (segment.startsWith("'")) return [{ kind: 'literal', text: segment.slice(1, -1) }];
    if (segment.startsWith('\\')) return [{ kind: 'literal', text: segment.slice(1) }];
    if (segment.startsWith('"')) return parseExpansions(segment.slice(1, -1), 'literal');
    return parseExpansions(segment, 'glob');
  });
}

function readToken(source: string): { token: Token | null; length: number } {
  const blank = BLANK_PATTERN.exec(source)?.[0];
  if (blank) return { token: null, length: blank.length };

  const redirection = REDIRECTION_PATTERN.exec(source);
  if (redirection) {
    const [match, digit, text = ''] = redirection;
    const descriptor = Number(digit || (text === '<' ? 0 : 1));
    return { token: { kind: 'redirection', descriptor, text }, length: match.length };
  }

  const operator = OPERATOR_PATTERN.exec(source)?.[0];
  if (operator) return { token: { kind: 'operator', text: operator }, length: operator.length };

  const text = WORD_PATTERN.exec(source)?.[0];
  if (!text) throw new ShellSyntaxError('no closing quote');
  return { token: { kind: 'word', text, word: parseWord(text) }, length: text.length };
}

export function tokenizeScript(script: string): Token[] {
  const tokens: Token[] = [];
  for (let offset = 0; offset < script.length;) {
    const { token, length } = readToken(script.slice(offset));
    if (token) tokens.push(token);
    offset += length;
  }
  return tokens;
}
