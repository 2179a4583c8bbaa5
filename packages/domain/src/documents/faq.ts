import { lexer } from 'marked';

export interface FaqEntry {
  /** The closest preceding heading that has no text of its own. */
  topic: string | null;
  question: string;
  /** Markdown */
  answer: string;
}

export interface Faq {
  /** The Markdown before the first heading. */
  introduction: string;
  entries: FaqEntry[];
}

/** A heading with text below it is a question, at any level. A heading without text is a topic. */
export function parseFaq(markdown: string): Faq {
  const sections: { heading: string; body: string }[] = [];
  let introduction = '';
  for (const token of lexer(markdown)) {
    const section = sections.at(-1);
    if (token.type === 'heading') sections.push({ heading: token.text as string, body: '' });
    else if (section === undefined) introduction += token.raw;
    else section.body += token.raw;
  }

  const entries: FaqEntry[] = [];
  let topic: string | null = null;
  for (const { heading, body } of sections) {
    if (body.trim() === '') topic = heading;
    else entries.push({ topic, question: heading, answer: body.trim() });
  }
  return { introduction: introduction.trim(), entries };
}

/** A phone keyboard types a curly apostrophe where the text may have a straight one. */
function normalizeSearchText(text: string): string {
  return text.toLowerCase().replaceAll('’', "'");
}

/** Returns the entries that contain every word of `query`. */
export function searchFaqEntries(entries: FaqEntry[], query: string): FaqEntry[] {
  const words = normalizeSearchText(query).split(/[\s?]+/);
  return entries.filter(({ topic, question, answer }) => {
    const text = normalizeSearchText([topic, question, answer].join(' '));
    return words.every((word) => text.includes(word));
  });
}
