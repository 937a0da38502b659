import { pickDay } from './gestures';
import { images } from './images';
import { phone } from './phone';
import { dialogsClose } from './steps';
import { press, see, seeLabel, type } from './user';

async function sendNote(label: string, text: string): Promise<void> {
  await type(label, text);
  phone.photos.choose(await images.small());
  await press('Add photo');
  await press('Choose from library');
  await seeLabel('Remove photo 1');
  await press('Send');
  await dialogsClose();
  await see(text);
}

async function chooseJob(job: string | undefined): Promise<void> {
  if (!job) return;
  await press(/^Job:/);
  await press(new RegExp(`^${job}`), 'radio');
}

/** Without `job`, on the one that is under way. */
export async function postReport(text: string, job?: string): Promise<void> {
  await press('Post a report');
  await chooseJob(job);
  await sendNote('What was done', text);
}

export async function reportProblem(text: string): Promise<void> {
  await press('Report a problem');
  await sendNote('What went wrong?', text);
}

/** It ends on the revisit, which is still to be confirmed. */
export async function resolveWithRevisit(revisit: {
  reply: string;
  day: string;
  job?: string;
}): Promise<void> {
  await press('Answer and resolve');
  await press('Revisit', 'radio');
  await type('Reply to the customer', revisit.reply);
  await chooseJob(revisit.job);
  await press(/^Revisit date:/);
  await pickDay(revisit.day);
  await press('Resolve');
  await dialogsClose();
  await see(/^It mends the work of order/);
}
