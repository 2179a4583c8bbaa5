import { Marked } from 'marked';

function isSafeLinkUrl(url: string): boolean {
  return /^(https:\/\/|mailto:)\S+$/i.test(url);
}

const markdownParser = new Marked({
  // Without these two tokenizers, markup is ordinary text, which the renderer escapes.
  tokenizer: { html: () => undefined, tag: () => undefined },
  renderer: {
    // Returning false selects the default renderer.
    link({ href, tokens }) {
      return isSafeLinkUrl(href) ? false : this.parser.parseInline(tokens);
    },
    // Loading an image would reveal the reader's address to its host.
    image({ tokens }) {
      return this.parser.parseInline(tokens);
    },
    checkbox: ({ checked }) => (checked ? '☑ ' : '☐ '),
  },
});

/** Returns HTML without raw markup or images, whose links are all https or mailto. */
export function renderMarkdown(markdown: string): string {
  return markdownParser.parse(markdown, { async: false });
}
