import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);
const iconPackage = '@react-native-vector-icons/material-design-icons';

/**
 * Cuts the 1.3 MB icon font, and its table of names, down to the icons named in `folders`.
 * Any string literal that is an icon's name counts, so nobody keeps a list.
 */
export function subsetIcons(folders: string[]): Plugin {
  let glyphs: Record<string, number> = {};
  return {
    name: 'subset-icons',
    apply: 'build',
    enforce: 'pre',
    buildStart() {
      const all = require(`${iconPackage}/glyphmaps/MaterialDesignIcons.json`) as typeof glyphs;
      const named = new Set(folders.flatMap(stringLiteralsIn));
      glyphs = Object.fromEntries(Object.entries(all).filter(([name]) => named.has(name)));
    },
    load: {
      filter: { id: /MaterialDesignIcons\.(json|ttf)$/ },
      async handler(id) {
        if (id.endsWith('.json')) return JSON.stringify(glyphs);
        const characters = String.fromCodePoint(...Object.values(glyphs));
        const source = await subsetFont(readFileSync(id), characters, { targetFormat: 'woff2' });
        const asset = this.emitFile({ type: 'asset', name: 'icons.woff2', source });
        return `export default import.meta.ROLLUP_FILE_URL_${asset};`;
      },
    },
  };
}

function stringLiteralsIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap(
      (file) =>
        readFileSync(join(folder, file), 'utf8').match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g) ?? [],
    );
}
