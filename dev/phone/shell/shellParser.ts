import { ShellSyntaxError, tokenizeScript, type Word } from './shellTokenizer';

export interface Redirection {
  descriptor: number;
  operator: string;
  target: Word;
}

export type ShellNode =
  | { kind: 'command'; words: Word[]; redirections: Redirection[] }
  | { kind: 'subshell' | 'group'; body: ShellNode; redirections: Redirection[] }
  | { kind: 'pipe' | 'and' | 'or'; left: ShellNode; right: ShellNode }
  | { kind: 'background'; body: ShellNode }
  | { kind: 'sequence'; nodes: ShellNode[] };

/** Throws a `ShellSyntaxError` before anything runs, as mksh does. */
export function parseScript(script: string): ShellNode {
  const tokens = tokenizeScript(script);
  let index = 0;

  function acceptToken(text: string): boolean {
    if (tokens[index]?.text !== text) return false;
    index += 1;
    return true;
  }

  function skipNewlines(): void {
    while (tokens[index]?.text === '\n') index += 1;
  }

  function createUnexpectedTokenError(): ShellSyntaxError {
    const token = tokens[index];
    return new ShellSyntaxError(token ? `unexpected '${token.text}'` : 'unexpected end of file');
  }

  function parseWordsAndRedirections(): { words: Word[]; redirections: Redirection[] } {
    const words: Word[] = [];
    const redirections: Redirection[] = [];
    for (let token = tokens[index]; token && token.kind !== 'operator'; token = tokens[++index]) {
      if (token.kind === 'word') {
        words.push(token.word);
      } else {
        const target = tokens[++index];
        if (target?.kind !== 'word') throw createUnexpectedTokenError();
        const { descriptor, text: operator } = token;
        redirections.push({ descriptor, operator, target: target.word });
      }
    }
    return { words, redirections };
  }

  function parseCompound(kind: 'subshell' | 'group', terminator: string): ShellNode {
    const body = parseSequence(terminator);
    if (!acceptToken(terminator)) throw createUnexpectedTokenError();
    if (tokens[index]?.kind === 'word' && tokens[index]?.text !== '}') {
      throw createUnexpectedTokenError();
    }
    const hasRedirections = tokens[index]?.kind === 'redirection';
    const redirections = hasRedirections ? parseWordsAndRedirections().redirections : [];
    return { kind, body, redirections };
  }

  function parseCommand(): ShellNode {
    skipNewlines();
    if (acceptToken('(')) return parseCompound('subshell', ')');
    if (acceptToken('{')) return parseCompound('group', '}');
    const { words, redirections } = parseWordsAndRedirections();
    if (words.length + redirections.length === 0) throw createUnexpectedTokenError();
    return { kind: 'command', words, redirections };
  }

  function parsePipeline(): ShellNode {
    let node = parseCommand();
    while (acceptToken('|')) node = { kind: 'pipe', left: node, right: parseCommand() };
    return node;
  }

  function parseConditional(): ShellNode {
    let node = parsePipeline();
    for (;;) {
      if (acceptToken('&&')) node = { kind: 'and', left: node, right: parsePipeline() };
      else if (acceptToken('||')) node = { kind: 'or', left: node, right: parsePipeline() };
      else return node;
    }
  }

  function parseSequence(terminator?: string): ShellNode {
    const nodes: ShellNode[] = [];
    skipNewlines();
    while (index < tokens.length && tokens[index]?.text !== terminator) {
      const node = parseConditional();
      const isBackground = acceptToken('&');
      nodes.push(isBackground ? { kind: 'background', body: node } : node);
      if (!isBackground && !acceptToken(';') && !acceptToken('\n')) break;
      skipNewlines();
    }
    return { kind: 'sequence', nodes };
  }

  const root = parseSequence();
  if (index < tokens.length) throw createUnexpectedTokenError();
  return root;
}
