import type { Plugin, Rolldown } from 'vite';

/**
 * Puts prefetch links to a chunk, and to the chunks that it needs, in the page's `#prefetches`
 * template. A template is inert, so they take nothing from the first screen until they are used.
 */
export function listPrefetches(chunkName: string): Plugin {
  let base = '';
  return {
    name: 'list-prefetches',
    apply: 'build',
    configResolved: (config) => void (base = config.base),
    transformIndexHtml(_html, { bundle = {}, chunk: entry }) {
      const chunk = Object.values(bundle).find(
        (file): file is Rolldown.OutputChunk => file.type === 'chunk' && file.name === chunkName,
      );
      if (!chunk || !entry) throw new Error(`The build has no chunk named ${chunkName}`);
      const loaded = [entry.fileName, ...entry.imports];
      const children = [chunk.fileName, ...chunk.imports]
        .filter((file) => !loaded.includes(file))
        .map((file) => ({
          tag: 'link',
          attrs: { rel: 'prefetch', href: base + file, crossorigin: true },
        }));
      return [{ tag: 'template', attrs: { id: 'prefetches' }, children, injectTo: 'body' }];
    },
  };
}
