/** Finds what answers a customer's own words, which are as often a sentence as a name. */
import {
  foldText,
  searchIndexOf,
  searchRankOf,
  searchTestsOf,
  type CommonJob,
  type SearchIndex,
  type Trade,
  type TradeIcon,
} from '#contract';

/** Words that fit any job, and so say nothing of which one she means. */
const fillers = new Set(
  `saya aku kami mau ingin butuh perlu tolong bisa ada yang di ke dari dan untuk buat ini itu sudah
  tidak tak gak nggak lagi terus sama satu rumah jasa tukang pasang ganti perbaiki perbaikan rusak
  i my our the a an is are has have in on of to and for it not need want please one house home
  fix fit repair change install new broken`.split(/\s+/),
);

/** An operator gives a trade only its name, so its icon stands for the things that it works on. */
const thingsOf: Record<TradeIcon, string> = {
  'hammer-wrench': '',
  wall: 'tembok dinding retak plester bata cor wall crack plaster brick concrete',
  'pipe-wrench':
    'keran pipa wc kloset saluran wastafel bocor mampet tap pipe toilet drain sink leak',
  'lightning-bolt':
    'listrik lampu kabel saklar stop kontak korslet light cable switch socket power',
  'format-paint': 'cat mengecat paint',
  'hand-saw': 'kayu pintu kusen lemari plafon wood door cabinet ceiling',
  'view-grid': 'keramik lantai ubin granit tile floor',
  'home-roof': 'atap genteng talang bocor roof gutter leak',
  'air-conditioner': 'ac aircon',
  fence: 'las pagar kanopi teralis besi weld fence gate canopy',
  shovel: 'bongkar gali puing demolish dig rubble',
  'window-closed-variant': 'jendela kaca window glass',
  flower: 'taman rumput pohon garden grass tree',
  broom: 'bersih clean',
  'key-variant': 'kunci key lock',
  'water-pump': 'pompa sumur toren pump well tank',
};

export interface Found {
  commonJobs: CommonJob[];
  trades: Trade[];
}

/** Indexes both lists once, and gives the search over them. */
export function problemSearch({ commonJobs, trades }: Found): (typed: string) => Found {
  const jobIndexes = commonJobs.map((job) => searchIndexOf(job.name, job.nameEn, job.otherWords));
  const tradeIndexes = trades.map(({ name, nameEn, icon }) =>
    searchIndexOf(name, nameEn, thingsOf[icon]),
  );
  return (typed) => {
    const score = scorerOf(typed);
    return {
      commonJobs: bestOf(commonJobs, jobIndexes.map(score)),
      trades: bestOf(trades, tradeIndexes.map(score)),
    };
  };
}

const lastWholeWordRank = 1;
/** A shorter word is inside too many others, unless she is still typing it. */
const shortestPart = 4;

function scorerOf(typed: string): (index: SearchIndex) => number {
  // "Kerannya" is "the tap".
  const words = (foldText(typed).match(/[a-z\d]+/g) ?? []).map((word) =>
    word.replace(/(..)nya$/, '$1'),
  );
  const telling = words.filter((word) => !fillers.has(word));
  const searches = [...new Set(telling.length > 0 ? telling : words)].map((word) => ({
    tests: searchTestsOf(word),
    pointsAsPart: word.length >= shortestPart || word === words[words.length - 1] ? 1 : 0,
  }));
  return (index) =>
    searches.reduce((points, { tests, pointsAsPart }) => {
      const rank = searchRankOf(index, tests);
      if (rank === undefined) return points;
      return points + (rank <= lastWholeWordRank ? 2 : pointsAsPart);
    }, 0);
}

/** Those that score more than half of the best, so "keran bocor" leaves the leaking roof out. */
function bestOf<Item>(items: Item[], scores: number[]): Item[] {
  const best = Math.max(0, ...scores);
  return items
    .map((item, place) => ({ item, score: scores[place] ?? 0 }))
    .filter(({ score }) => score > best / 2)
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}
