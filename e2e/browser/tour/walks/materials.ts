import { choosePhoto, saveAddress } from '../../steps/customer';
import type { Walk } from '../walk';

const waterTap = /Water tap|Kran air/;

export const materialWalks: Walk[] = [
  {
    name: 'shelves',
    hasDeskLayout: true,
    async run({ open }) {
      const { page, control, tap, fill, see, stop } = await open(
        'operator',
        'catalogue?kind=trades',
      );
      await tap('catalogue.arrange.open');
      await tap('catalogue.arrange.down');
      await stop('arrange trades');
      await tap('common.save');
      await see('common.saved');
      await tap('catalogue.materials.title', 'radio');
      await tap('catalogue.categories.title');
      await stop('categories');
      await tap(/Pipes & bathroom|Pipa & sanitasi/);
      await stop('edit category');
      await tap('common.cancel');
      await tap('common.close');
      await fill('catalogue.materials.search', 'keran');
      await tap(waterTap);
      await tap('common.addPhoto');
      await choosePhoto(page, control('common.chooseFromLibrary'));
      await stop('material with a photo');
    },
  },
  {
    name: 'suited-materials',
    async run({ open, apiUser }) {
      const her = await apiUser('newCustomer');
      await saveAddress(her);
      const { tap, control, stop } = await open(her, 'book');
      await tap('draft.trade');
      await tap(/Plumber|Tukang Ledeng/, 'radio');
      await control('draft.suggestedDates', 'radiogroup').getByRole('radio').first().click();
      await tap('common.continue');
      await control('catalogue.categories.suited', 'radio').waitFor();
      await stop('suggested');
      await tap('catalogue.materials.addNamed');
      await stop('one added');
      await tap('draft.materials.all', 'radio');
      await stop('all materials');
    },
  },
];
