import { workbook } from '../../../../server/testing/workbook';
import { daysFromNow } from '../../../support/orders';
import { choosePriceList } from '../../steps/operator';
import { printedCode } from '../../steps/signIn';
import { firstOperator } from '../../support/test';
import type { Walk } from '../walk';

const longName =
  'Keramik dinding motif batu alam 25 × 40 cm, permukaan kasar, kualitas satu, isi 10';

export const businessWalks: Walk[] = [
  {
    name: 'empty-server',
    mode: 'serve',
    hasDeskLayout: true,
    async run({ open, server }) {
      const { tap, fill, see, go, stop } = await open('visitor');
      await fill('auth.phone', firstOperator.phone);
      await tap('auth.sendCode');
      await fill('auth.code', await printedCode(server));

      await see('board.setup.title');
      await stop('checklist');
      await tap('board.setup.step.cities');
      await see('catalogue.cities.empty');
      await stop('no cities');
      await tap('catalogue.cities.add');
      await fill('catalogue.name', 'Ba');
      await stop('add city');
      await go('catalogue?kind=materials');
      await see('catalogue.materials.empty');
      await stop('no materials');
      await go('catalogue?kind=workers');
      await tap('catalogue.workers.add');
      await tap('common.save');
      await see('issues.REQUIRED');
      await stop('worker without a trade');
      await go('business');
      await see('business.bank.missing');
      await stop('nothing set');
    },
  },
  {
    name: 'catalogue',
    hasDeskLayout: true,
    async run({ open, apiUser }) {
      const operator = await apiUser('operator');
      const body = { name: `Alas ${longName}`, unit: 'dus', priceIdr: 1_000_000_000 };
      const { id } = await operator.call('createMaterial', { body });
      await operator.call('updateMaterial', { params: { id }, body: { active: false } });
      const { items } = await operator.call('listBookings', { query: { status: 'paid' } });
      const { workers } = await operator.call('getBooking', { params: { id: items[0]!.id } });

      const { tap, fill, see, go, stop } = await open(operator, 'catalogue');
      await stop('trades');
      await tap(/Tukang Bangunan|Mason/);
      await stop('edit trade');
      await tap('common.close');
      await tap('catalogue.materials.title', 'radio');
      await stop('materials');
      await fill('catalogue.materials.search', 'semen 40');
      await tap(/Semen 40 kg|Cement, 40 kg/);
      await stop('edit material');
      await go('catalogue?kind=packages');
      await stop('packages');
      await tap('catalogue.packages.add');
      await stop('add package');
      await fill('catalogue.name', 'Survei');
      await fill('catalogue.packages.price', '0');
      await fill('catalogue.packages.description', 'Survei lokasi');
      await tap('common.save');
      await see('catalogue.free.message');
      await stop('free of charge');
      await go('catalogue?kind=workers');
      await stop('workers');
      await fill('catalogue.workers.search', workers[0]!.name);
      await tap(new RegExp(workers[0]!.name));
      await tap('catalogue.active', 'switch');
      await tap('common.save');
      await see('catalogue.workers.restaff');
      await stop('still assigned');
    },
  },
  {
    name: 'price-list',
    async run({ open }) {
      const { page, control, tap, see, stop } = await open('operator', 'catalogue/import');
      const pick = control('catalogue.priceList.pick');
      await stop('choose a file');
      await choosePriceList(page, 'surat.csv', 'Dengan hormat,\nTerima kasih.\n', pick);
      await see('catalogue.priceList.refusal.NO_PRICES');
      await stop('refused');
      const file = workbook(
        {
          Harga: [
            ['Nama barang', 'Merek', 'Kategori', 'Satuan', 'Harga eceran', 'Harga grosir'],
            ['Semen 40 kg', 'Gresik', 'Semen', 'sak', 170_000, 168_000],
            [longName, null, 'Keramik', 'dus', 125_000, 119_500],
            ['Tukang batu', null, 'Upah', 'OH', 150_000, 150_000],
            ['Paku beton', null, null, 'dus', 30_000, 'hubungi kami'],
          ],
          'Tahun lalu': [
            ['Nama', 'Satuan', 'Harga'],
            ['Semen 40 kg', 'sak', 50_000],
          ],
        },
        { hidden: ['Tahun lalu'] },
      );
      await choosePriceList(page, 'Daftar harga Januari.xlsx', file, pick);
      await see('catalogue.priceList.columnsUnclear');
      await stop('columns');
      await tap('catalogue.priceList.priceColumn');
      await tap(/Harga grosir/, 'radio');
      await tap('catalogue.priceList.preview');
      await see('catalogue.priceList.was');
      await stop('changed');
      await tap('catalogue.priceList.group.new', 'radio');
      await stop('new');
      await tap('catalogue.priceList.group.unreadable', 'radio');
      await stop('unreadable');
      await tap('catalogue.priceList.apply');
      await stop('apply');
    },
  },
  {
    name: 'business',
    async run({ open, apiUser }) {
      const operator = await apiUser('operator');
      const closedDates = [{ from: daysFromNow(1), to: daysFromNow(4), name: 'Cuti bersama' }];
      await operator.call('updateSettings', { body: { closedDates } });
      const { page, tap, see, go, stop, loseServer } = await open(operator, 'business');
      await stop('business');
      for (const setting of [
        'bank',
        'deposit',
        'support',
        'export',
        'week',
        'firm',
        'warranty',
      ] as const) {
        await tap(`business.${setting}.title`);
        await stop(setting);
        await tap('common.close');
      }
      await tap('business.closed.title');
      await see(/^\d+ (orders?|pesanan) /);
      await stop('closed dates');
      await tap('business.closed.reopenNamed');
      await stop('open again');
      await tap('common.cancel');
      await tap('business.closing.title');
      await tap('business.export.from');
      await page.getByTestId(`day-${daysFromNow(0)}`).click();
      await stop('close dates');
      await go('business');
      await tap('catalogue.cities.title');
      await stop('cities');
      await go('business/staff');
      await stop('staff');
      await tap('catalogue.staff.add');
      await stop('add staff');
      await loseServer();
      await go('catalogue?kind=workers');
      await see('common.loadFailed');
      await stop('not loaded');
    },
  },
];
