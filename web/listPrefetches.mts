import type { Plugin, Rolldown } from 'vite';

/**
 * Puts prefetch links to some chunks, and to those that they need, in the page's `#prefetches`
 * template. A template is inert, so they take nothing from the first screen until they are used.
 */
export function listPrefetches(chunkNames: string[]): Plugin {
  let base = '';
  return {
    name: 'list-prefetches',
    apply: 'build',
    configResolved: (config) => void (base = config.base),
    transformIndexHtml(_html, { bundle = {}, chunk: entry }) {
      const chunks = Object.values(bundle).filter((file) => file.type === 'chunk');
      const wanted = chunks.filter(({ name }) => chunkNames.includes(name));
      if (wanted.length < chunkNames.length || !entry)
        throw new Error(`The build lacks a chunk of ${chunkNames.join(', ')}`);

      function filesOf(starts: Rolldown.OutputChunk[]): Set<string> {
        const files = new Set(starts.map(({ fileName }) => fileName));
        for (const file of files)
          chunks.find(({ fileName }) => fileName === file)?.imports.forEach((it) => files.add(it));
        return files;
      }

      const loaded = filesOf([entry]);
      const children = [...filesOf(wanted)]
        .filter((file) => !loaded.has(file))
        .map((file) => ({
          tag: 'link',
          attrs: { rel: 'prefetch', href: base + file, crossorigin: true },
        }));
      return [{ tag: 'template', attrs: { id: 'prefetches' }, children, injectTo: 'body' }];
    },
  };
}
