import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { normalizePath, type Plugin } from 'vite';

const prefix = '\0messages:';

/**
 * Sends each area's texts with the code that names one of its keys, so that sign-in carries no
 * orders and a customer no board. Any string that starts like a key counts, so nobody keeps a list.
 */
export function splitMessages(i18nFolder: string, sourceFolders: string[]): Plugin {
  const pathOf = (file: string): string => normalizePath(join(i18nFolder, file));
  const index = pathOf('messages/index.ts');
  const areas = [...readFileSync(index, 'utf8').matchAll(/^export \{ (\w+) \}/gm)].map(
    ([, area]) => area,
  );
  const keyStart = new RegExp(`(?<=['"\`])(${areas.join('|')})(?=\\.)`, 'g');

  return {
    name: 'split-messages',
    apply: 'build',
    enforce: 'pre',
    resolveId: { filter: { id: new RegExp(`^${prefix}`) }, handler: (id) => id },
    load(id) {
      if (id === index) return 'export {};';
      if (!id.startsWith(prefix)) return undefined;
      const area = id.slice(prefix.length);
      return `import { ${area} } from ${JSON.stringify(pathOf(`messages/${area}.ts`))};
        import { i18n } from ${JSON.stringify(pathOf('setup.ts'))};
        for (const [language, texts] of Object.entries(${area}))
          i18n.addResourceBundle(language, 'translation', { ${area}: texts }, false, true, {
            silent: true,
            skipCopy: true,
          });`;
    },
    transform: {
      filter: {
        id: {
          include: sourceFolders.map((folder) => `${normalizePath(folder)}/**/*.{ts,tsx}`),
          // These cannot wait for texts that wait for them.
          exclude: [pathOf('messages/**'), pathOf('setup.ts')],
        },
      },
      handler(code) {
        const imports = [...new Set(code.match(keyStart))].map(
          (area) => `import ${JSON.stringify(prefix + area)};`,
        );
        return { code: `${code}\n${imports.join('\n')}`, map: null };
      },
    },
  };
}
