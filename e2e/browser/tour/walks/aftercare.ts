import { daysFromNow } from '../../../support/orders';
import { sample } from '../../steps/bookings';
import { choosePhoto } from '../../steps/customer';
import type { Walk } from '../walk';

export const aftercareWalks: Walk[] = [
  {
    name: 'aftercare',
    hasDeskLayout: true,
    async run({ open, apiUser }) {
      const operator = await apiUser('operator');
      const unreported = await sample(operator, { task: 'reportDue' });
      const leaking = await sample(operator, { task: 'problemOpen' });

      const his = await open(operator, `orders/${unreported.id}`);
      await his.tap('aftercare.report.post');
      await his.fill(
        'aftercare.report.text',
        'Kabel lantai dua sudah ditarik. Besok pasang stopkontak.',
      );
      await his.tap('common.addPhoto');
      await choosePhoto(his.page, his.control('common.chooseFromLibrary'));
      await his.control('common.removePhoto').waitFor();
      await his.stop('new report');
      await his.tap('aftercare.send');
      await his.page.getByTestId('report').scrollIntoViewIfNeeded();
      await his.stop('report');

      await his.go(`orders/${leaking.id}`);
      await his.control('aftercare.resolve.action').scrollIntoViewIfNeeded();
      await his.stop('open problem');
      await his.tap('aftercare.resolve.action');
      await his.tap('aftercare.resolve.by.credit', 'radio');
      await his.stop('credit');
      await his.tap('aftercare.resolve.by.revisit', 'radio');
      await his.tap('aftercare.resolve.confirm');
      await his.stop('revisit, incomplete');

      await operator.call('actOnProblem', {
        params: { id: leaking.id, problemId: leaking.problems[0]!.id },
        body: {
          action: 'resolveProblem',
          id: crypto.randomUUID(),
          text: 'Mohon maaf, Bu. Sambungannya akan kami ganti.',
          revisit: { startDate: daysFromNow(2), workerCount: 1, days: 1 },
        },
      });
      const hers = await open('customer', `orders/${leaking.id}`);
      await hers.control('aftercare.problem.reopen').scrollIntoViewIfNeeded();
      await hers.stop('resolved problem');
      await hers.tap('aftercare.problem.reopen');
      await hers.stop('reopen');
      await hers.tap('common.close');
      await hers.tap('aftercare.problem.report');
      await hers.stop('new problem');
      await hers.tap('common.close');
      await hers.tap('orders.rate.action');
      await hers.tap(/^2/, 'radio');
      await hers.stop('low rating');
      await hers.tap('common.close');
      await hers.tap('aftercare.revisit.open');
      await hers.see('aftercare.revisit.message');
      await hers.stop('revisit');
      await hers.go(
        `orders/${(await sample(await apiUser('customer'), { status: 'in_progress' })).id}`,
      );
      await hers.page.getByTestId('report').scrollIntoViewIfNeeded();
      await hers.stop('latest report');
    },
  },
];
